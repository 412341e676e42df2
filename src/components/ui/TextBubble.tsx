import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Colours } from '../../theme/colours';
import { useStyles } from '../../theme/ThemeContext';
import { AppText } from './AppText';

/** A text as a contact's phone would show it. */
export function TextBubble({ text }: { text: string }): ReactNode {
  return (
    <View style={useStyles(themedStyles).bubble}>
      <AppText>{text}</AppText>
    </View>
  );
}

const themedStyles = (colours: Colours) =>
  StyleSheet.create({
    bubble: {
      padding: 14,
      borderRadius: 18,
      borderBottomLeftRadius: 4,
      backgroundColor: colours.primaryWash,
    },
  });
