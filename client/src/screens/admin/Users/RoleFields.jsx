import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Divider,
  SegmentedControl,
  SwitchRow,
  ThemedText,
} from '../../../components';
import {SPACING} from '../../../constants';

const ROLES = ['rep', 'supervisor'];

export function RoleFields({control}) {
  const {t} = useTranslation();
  const {field: role} = useController({control, name: 'role'});
  const {field: isAdmin} = useController({control, name: 'isAdmin'});

  function changeRole(value) {
    role.onChange(value);
    if (value === 'rep') {
      isAdmin.onChange(false);
    }
  }

  return (
    <View style={styles.fields}>
      <ThemedText variant="label">{t('admin.user.role')}</ThemedText>
      <SegmentedControl
        label={t('admin.user.role')}
        options={ROLES.map(value => ({
          value,
          label: t(`common.roles.${value}`),
        }))}
        value={role.value}
        onChange={changeRole}
      />
      <ThemedText variant="caption" color="secondary">
        {t(`admin.user.roleHints.${role.value}`)}
      </ThemedText>
      {role.value === 'supervisor' && (
        <>
          <Divider />
          <SwitchRow
            label={t('common.roles.admin')}
            description={t('admin.user.roleHints.admin')}
            value={isAdmin.value}
            onChange={isAdmin.onChange}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({fields: {gap: SPACING.sm}});
