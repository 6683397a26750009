import { useI18n } from '@/context/I18nContext';
import { ListCard } from '../ui/Card';
import { InfoRow } from '../ui/ListRow';

const FEATURES = [
  { key: 'patients', icon: 'infinite-outline' },
  { key: 'outcomes', icon: 'document-text-outline' },
  { key: 'history', icon: 'time-outline' },
  { key: 'backups', icon: 'archive-outline' },
  { key: 'desktop', icon: 'desktop-outline' },
] as const;

export function ProFeatures() {
  const { features } = useI18n().t.paywall;
  return (
    <ListCard>
      {FEATURES.map(({ key, icon }) => (
        <InfoRow key={key} icon={icon} title={features[key]} />
      ))}
    </ListCard>
  );
}
