import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormField, LinkButton, ThemedText} from '../../../components';
import {SPACING} from '../../../constants';
import {formatServerUrl} from '../../../utils';

export function ServerAddressField(fieldProps) {
  const {t} = useTranslation();
  return (
    <FormField
      name="serverAddress"
      kind="url"
      icon="server-outline"
      label={t('auth.server.label')}
      placeholder="orders.company.com"
      hint={t('auth.server.hint')}
      {...fieldProps}
    />
  );
}

export function ServerAddressLine({serverUrl, onChange}) {
  const {t} = useTranslation();
  return (
    <View style={styles.line}>
      <ThemedText
        variant="caption"
        color="secondary"
        numberOfLines={1}
        style={styles.address}>
        {t('auth.server.current', {address: formatServerUrl(serverUrl)})}
      </ThemedText>
      <LinkButton
        label={t('auth.server.change')}
        aria-label={t('auth.server.changeLabel')}
        onPress={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  address: {flexShrink: 1},
});
