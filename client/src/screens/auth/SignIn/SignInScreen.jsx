import {loginSchema} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  AppLogo,
  Divider,
  ErrorBanner,
  FormField,
  LinkButton,
  ScreenContainer,
  ThemedText,
} from '../../../components';
import {SCREENS, SPACING} from '../../../constants';
import {useSessionStore} from '../../../hooks/useStores';
import {formatServerUrl} from '../../../utils';
import {ServerAddressField, ServerAddressLine} from './ServerAddress';
import {useServerForm} from './useServerForm';

export const SignInScreen = observer(function SignInScreen({navigation}) {
  const {t} = useTranslation();
  const sessionStore = useSessionStore();
  const {serverUrl} = sessionStore;
  const [isServerEditable, setIsServerEditable] = useState(!serverUrl);
  const {form, submission} = useServerForm({
    schema: loginSchema,
    defaultValues: {
      serverAddress: formatServerUrl(serverUrl ?? ''),
      email: '',
      password: '',
    },
    authenticate: credentials => sessionStore.signIn(credentials),
  });

  function openActivation() {
    navigation.navigate(SCREENS.activation, {
      serverAddress: form.getValues('serverAddress'),
    });
  }

  return (
    <ScreenContainer>
      <View style={styles.brand}>
        <AppLogo />
        <ThemedText
          role="heading"
          variant="display"
          color="primary"
          style={styles.name}>
          {t('common.appName')}
        </ThemedText>
        <ThemedText color="secondary" align="center">
          {t('auth.signIn.tagline')}
        </ThemedText>
      </View>
      {isServerEditable && (
        <ServerAddressField
          control={form.control}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <FormField
        control={form.control}
        name="email"
        kind="email"
        icon="email-outline"
        label={t('auth.fields.email')}
        placeholder="name@company.com"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        kind="password"
        icon="lock-outline"
        label={t('auth.fields.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submission.run}
      />
      <ErrorBanner
        error={form.formState.isDirty ? submission.error : sessionStore.error}
      />
      <View style={styles.actions}>
        <ActionButton
          label={t('auth.signIn.action')}
          isBusy={submission.isPending}
          onPress={submission.run}
        />
        <LinkButton
          label={t('auth.signIn.invitation')}
          onPress={openActivation}
        />
        <View style={styles.separator}>
          <Divider style={styles.rule} />
          <ThemedText variant="caption" color="secondary">
            {t('auth.signIn.or')}
          </ThemedText>
          <Divider style={styles.rule} />
        </View>
      </View>
      <ActionButton
        variant="tinted"
        label={t('auth.signIn.freeMode')}
        onPress={() => sessionStore.startFreeMode()}
      />
      <ThemedText
        variant="caption"
        color="secondary"
        align="center"
        style={styles.note}>
        {t('auth.signIn.freeModeNote')}
      </ThemedText>
      {!isServerEditable && (
        <ServerAddressLine
          serverUrl={serverUrl}
          onChange={() => setIsServerEditable(true)}
        />
      )}
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.lg,
  },
  name: {marginTop: SPACING.md},
  actions: {gap: SPACING.xs, paddingTop: SPACING.sm},
  separator: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  rule: {flex: 1},
  note: {flexGrow: 1},
});
