import type { PropsWithChildren, ReactNode } from 'react';
import { useI18n } from '@/context/I18nContext';
import { closeScreen } from '@/hooks/navigation';
import { IconButton } from './Button';
import { Column, Row, SpreadRow } from './Layout';
import { Label, Text } from './Text';

type ScreenHeaderProps = {
  title: string;
  overline?: string;
  subtitle?: string;
  actions?: ReactNode;
};

export function ScreenHeader({ title, overline, subtitle, actions }: ScreenHeaderProps) {
  return (
    <Row>
      <Column isFlexible>
        {overline && (
          <Label color="primary" numberOfLines={2}>
            {overline}
          </Label>
        )}
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle && <Text color="textSecondary">{subtitle}</Text>}
      </Column>
      {actions}
    </Row>
  );
}

/** The back button of a pushed screen, with `children` as the actions opposite it. */
export function BackBar({ children }: PropsWithChildren) {
  const { t } = useI18n();
  return (
    <SpreadRow>
      <IconButton icon="chevron-back" label={t.common.back} onPress={closeScreen} />
      <Row>{children}</Row>
    </SpreadRow>
  );
}

export function CloseButton() {
  const { t } = useI18n();
  return <IconButton icon="close" label={t.common.close} onPress={closeScreen} />;
}
