import { useI18n } from '@/context/I18nContext';
import { ListCard } from '../ui/Card';
import { InfoRow } from '../ui/ListRow';

const STATEMENTS = [
  { key: 'judgement', icon: 'medkit-outline' },
  { key: 'privacy', icon: 'phone-portrait-outline' },
  { key: 'backups', icon: 'shield-checkmark-outline' },
] as const;

export function DisclaimerCard() {
  const { disclaimer } = useI18n().t;
  return (
    <ListCard>
      {STATEMENTS.map(({ key, icon }) => (
        <InfoRow
          key={key}
          icon={icon}
          title={disclaimer[`${key}Title`]}
          subtitle={disclaimer[key]}
          isEmphasized
        />
      ))}
    </ListCard>
  );
}
