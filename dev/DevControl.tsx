import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

import type { DevCommands } from './DevApp';
import { SCENARIOS } from './scenarios';

const VOICE_ERRORS = ['permission', 'unavailable', 'offlinePack', 'noMatch', 'network'] as const;

/** A tab in the screen margin that opens a panel for the scripted recognizer and the scenarios. */
export function DevControl({ commands }: { readonly commands: DevCommands }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [transcript, setTranscript] = useState('74 point 5 times 4 plus 37');

  function renderButton(label: string, runCommand: () => void): ReactNode {
    return (
      <Pressable
        key={label}
        role="button"
        style={styles.button}
        onPress={() => {
          runCommand();
          setIsOpen(false);
        }}
      >
        <Text style={styles.text}>{label}</Text>
      </Pressable>
    );
  }

  if (!isOpen) {
    return (
      <Pressable
        testID="dev-control"
        role="button"
        aria-label="Development control"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text style={styles.tabText}>{'D\nE\nV'}</Text>
      </Pressable>
    );
  }

  const alternatives = [transcript];
  return (
    <View style={styles.panel}>
      <Text style={styles.text}>Next transcript (then tap the microphone)</Text>
      <TextInput
        aria-label="Next transcript"
        value={transcript}
        onChangeText={setTranscript}
        autoCapitalize="none"
        style={styles.input}
      />
      <View style={styles.buttons}>
        {renderButton('Use transcript', () =>
          commands.setNextScript({ type: 'transcript', alternatives }),
        )}
        {renderButton('Use offline', () =>
          commands.setNextScript({ type: 'transcript', alternatives, isOffline: true }),
        )}
      </View>
      <Text style={styles.text}>Next error</Text>
      <View style={styles.buttons}>
        {VOICE_ERRORS.map((error) =>
          renderButton(error, () => commands.setNextScript({ type: 'error', error })),
        )}
      </View>
      <Text style={styles.text}>Relaunch with data (only “stored” is saved)</Text>
      <View style={styles.buttons}>
        {SCENARIOS.map((scenario) => renderButton(scenario, () => commands.loadScenario(scenario)))}
      </View>
      {renderButton('Close', () => setIsOpen(false))}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '20%',
    right: 0,
    width: 14,
    paddingVertical: 8,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: '#7C3AED',
  },
  tabText: { color: '#FFFFFF', fontSize: 9, fontWeight: '700', textAlign: 'center' },
  panel: {
    position: 'absolute',
    top: 60,
    right: 8,
    width: 304,
    gap: 8,
    padding: 12,
    borderRadius: 12,
    backgroundColor: '#2E1065',
  },
  text: { color: '#FFFFFF', fontSize: 13, textAlign: 'center' },
  input: { padding: 10, borderRadius: 8, backgroundColor: '#FFFFFF', color: '#000000' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, padding: 10, borderRadius: 8, backgroundColor: '#7C3AED' },
});
