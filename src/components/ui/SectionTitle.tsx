import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { Column, Row, SpreadRow } from './Layout';
import { Caption, Text } from './Text';

type SectionTitleProps = { title: string; detail?: string; color?: ColorName };

export function SectionTitle({ title, detail, color = 'primary' }: SectionTitleProps) {
  const { colors } = useTheme();
  return (
    <Row style={styles.container}>
      <View style={[styles.accentBar, { backgroundColor: colors[color] }]} />
      <Column isFlexible>
        <SpreadRow>
          <Text role="heading" variant="bodyBold" color={color === 'postTerm' ? color : 'text'}>
            {title}
          </Text>
          {detail && <Caption>{detail}</Caption>}
        </SpreadRow>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.xs },
  accentBar: { width: 3, height: 15, borderRadius: RADII.pill },
});
