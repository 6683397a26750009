import { StyleSheet } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { getBand, getStage, getTrimester } from '@/lib/dating/bands';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';

export function StageBadge({ gaDays }: { gaDays: number }) {
  const { t } = useI18n();
  const band = getBand(gaDays);
  const icon = band === 'postTerm' ? 'flag' : undefined;
  return <Badge label={t.stages[getStage(gaDays)]} color={band} icon={icon} />;
}

/** The trimester and, from 37w 0d, the term stage beside it. */
export function StageBadges({ gaDays }: { gaDays: number }) {
  const { t } = useI18n();
  const trimester = getTrimester(gaDays);
  return (
    <Row style={styles.badges}>
      <Badge label={t.stages[trimester]} color={trimester} />
      {getBand(gaDays) !== trimester && <StageBadge gaDays={gaDays} />}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { flexWrap: 'wrap', justifyContent: 'center' } });
