import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../../Components/Icon';
import { ListRow } from '../../Components/ListRow';
import { RowGroup } from '../../Components/RowGroup';
import { CONNECT_STEPS, type ConnectStep } from '../../Models/Connection';
import { useTheme } from '../../Theme';
import { useStyles } from './ConnectingScreenStyle';

const STEP_LABELS: Record<ConnectStep, string> = {
  connecting: 'Connecting',
  discovering: 'Discovering',
  readingConfig: 'Reading config',
};

type StepProgress = 'done' | 'in progress' | 'waiting';

function getStepProgress(stepIndex: number, currentIndex: number): StepProgress {
  if (stepIndex === currentIndex) {
    return 'in progress';
  }
  return stepIndex < currentIndex ? 'done' : 'waiting';
}

/** `currentStep` is null once every step is done. */
export function ConnectSteps({ currentStep }: { currentStep: ConnectStep | null }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const currentIndex = currentStep ? CONNECT_STEPS.indexOf(currentStep) : CONNECT_STEPS.length;
  return (
    <RowGroup>
      {CONNECT_STEPS.map((step, stepIndex) => {
        const progress = getStepProgress(stepIndex, currentIndex);
        return (
          <ListRow
            key={step}
            title={STEP_LABELS[step]}
            titleColor={progress === 'waiting' ? 'textSecondary' : 'text'}
            accessibilityLabel={`${STEP_LABELS[step]}, ${progress}`}
            leading={
              <View style={styles.stepIcon}>
                {progress === 'done' && <Icon name="check-circle" color="success" />}
                {progress === 'in progress' && <ActivityIndicator color={colors.text} />}
                {progress === 'waiting' && <Icon name="circle-outline" color="textSecondary" />}
              </View>
            }
          />
        );
      })}
    </RowGroup>
  );
}
