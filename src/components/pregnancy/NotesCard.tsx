import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Label, Text } from '../ui/Text';

/** Renders nothing without `notes`. */
export function NotesCard({ label, notes }: { label: string; notes: string | undefined }) {
  if (!notes) return null;
  return (
    <Card>
      <Column gap="xs">
        <Label>{label}</Label>
        <Text>{notes}</Text>
      </Column>
    </Card>
  );
}
