import {NavigationContext} from '@react-navigation/native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SIZES, SPACING} from '../../constants';
import {IconButton} from '../IconButton/IconButton';
import {useIsTabScreen} from '../ScreenContainer/useIsTabScreen';
import {ThemedText} from '../ThemedText/ThemedText';

/** A pushed screen gets a back button, unless `left` replaces it. */
export function ScreenHeader({title, subtitle, left, right}) {
  const {t} = useTranslation();
  const navigation = useContext(NavigationContext);
  const isPushed = !useIsTabScreen() && navigation?.canGoBack();
  const backButton = isPushed && (
    <IconButton
      icon="chevron-left"
      size={28}
      color="text"
      label={t('common.actions.back')}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <View style={styles.header}>
      <View style={styles.side}>{left ?? backButton}</View>
      <View style={styles.titles}>
        <ThemedText
          role="heading"
          variant="header"
          align="center"
          numberOfLines={2}>
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText
            variant="caption"
            color="secondary"
            align="center"
            numberOfLines={2}>
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      <View style={[styles.side, styles.rightSide]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
  },
  side: {flexDirection: 'row', minWidth: SIZES.touchTarget},
  rightSide: {justifyContent: 'flex-end'},
  titles: {flex: 1, alignItems: 'center'},
});
