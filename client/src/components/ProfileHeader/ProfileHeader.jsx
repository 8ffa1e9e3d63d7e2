import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants';
import {ThemedText} from '../ThemedText/ThemedText';

/** The centered `picture`, name and caption at the top of a record's screen. */
export function ProfileHeader({picture, title, caption}) {
  return (
    <View style={styles.header}>
      {picture}
      <ThemedText
        role="heading"
        variant="title"
        align="center"
        style={styles.title}>
        {title}
      </ThemedText>
      {caption ? (
        <ThemedText variant="caption" color="secondary" align="center">
          {caption}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center'},
  title: {marginTop: SPACING.sm},
});
