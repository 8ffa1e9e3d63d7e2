import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants';
import {IconTile} from '../IconTile/IconTile';
import {ListRow} from '../ListRow/ListRow';
import {ProgressBar} from '../ProgressBar/ProgressBar';
import {RowGroup} from '../RowGroup/RowGroup';
import {ThemedText} from '../ThemedText/ThemedText';

/** A checklist of `steps`: `{title, subtitle, isDone, onPress}`. */
export function StepList({title, subtitle, steps}) {
  const {t} = useTranslation();
  const doneCount = steps.filter(step => step.isDone).length;
  const nextStep = steps.find(step => !step.isDone);

  return (
    <RowGroup isHighlighted>
      <View style={styles.header}>
        <ThemedText role="heading" variant="section">
          {title}
        </ThemedText>
        <ProgressBar
          label={subtitle}
          valueText={t('admin.setup.progress', {
            doneCount,
            stepCount: steps.length,
          })}
          percent={(100 * doneCount) / steps.length}
        />
      </View>
      {steps.map((step, index) => (
        <ListRow
          key={step.title}
          left={
            <IconTile
              isRound
              size={32}
              icon={step.isDone ? 'check' : undefined}
              text={index + 1}
              tone={step.isDone ? 'success' : 'primary'}
              isFilled={step === nextStep}
            />
          }
          title={step.title}
          subtitle={step.isDone ? t('common.actions.done') : step.subtitle}
          onPress={step.isDone ? undefined : step.onPress}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {gap: 2, paddingVertical: SPACING.md},
});
