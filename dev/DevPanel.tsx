import { COLORS } from '@/theme/colors';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { type Scenario, SCENARIO_CHOICES } from './scenario';

type DevPanelProps = { scenario: Scenario; onChange: (changes: Partial<Scenario>) => void };

/** A tab at the screen's edge that opens the scenario switches. */
export function DevPanel({ scenario, onChange }: DevPanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);
  const currentValues: Record<string, string | undefined> = scenario;
  return (
    <>
      <Pressable
        role="button"
        aria-label="Development scenarios"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
      <Modal visible={isOpen} animationType="slide" onRequestClose={closePanel}>
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <Text style={styles.text}>
            Billing applies at once. The other switches restart the app. A problem needs a clinic
            other than “device”.
          </Text>
          {Object.entries(SCENARIO_CHOICES).map(([name, values]) => (
            <View key={name} role="radiogroup" aria-label={name} style={styles.choices}>
              <Text style={[styles.text, styles.title]}>{name}</Text>
              {values.map((value) => (
                <Pressable
                  key={value}
                  role="radio"
                  aria-checked={currentValues[name] === value}
                  onPress={() => onChange({ [name]: value })}
                  style={[styles.choice, currentValues[name] === value && styles.selectedChoice]}
                >
                  <Text style={styles.text}>{value || 'real clock'}</Text>
                </Pressable>
              ))}
            </View>
          ))}
          <Pressable role="button" onPress={closePanel} style={styles.choice}>
            <Text style={styles.text}>Close</Text>
          </Pressable>
        </ScrollView>
      </Modal>
    </>
  );
}

const { background, surfaceVariant, text, primary } = COLORS.dark;

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: 0,
    top: '45%',
    paddingHorizontal: 3,
    paddingVertical: 8,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: surfaceVariant,
    opacity: 0.55,
  },
  tabLabel: { color: text, fontSize: 9, textAlign: 'center' },
  panel: { backgroundColor: background },
  content: { padding: 16, paddingVertical: 64, gap: 16 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  title: { width: '100%', fontWeight: 'bold' },
  text: { color: text, fontSize: 15 },
  choice: {
    padding: 12,
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: 12,
    borderColor: surfaceVariant,
    backgroundColor: surfaceVariant,
  },
  selectedChoice: { borderColor: primary },
});
