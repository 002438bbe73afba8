import {
  MAX_DISPLAY_NAME_LENGTH,
  type ProfileFields,
  profileFieldsSchema,
} from '@hitherto/domain/profile/profile';
import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {InfoCard} from '@/components/ui/InfoCard';
import {Column, Row} from '@/components/ui/Layout';
import {OptionList} from '@/components/ui/OptionSheet';
import {Screen, ScreenFooter, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {FormTextField} from '@/components/ui/TextField';
import {useJournal} from '@/context/journal';
import {useServices} from '@/context/services';
import {useSession} from '@/context/session';
import {useTheme} from '@/context/theme';
import {useAction} from '@/context/useAction';
import {DisclaimerCard} from '@/features/profile/DisclaimerCard';
import {saveProfile} from '@/features/profile/profileRepository';
import {REMINDER_FREQUENCY_OPTIONS} from '@/features/profile/reminderFrequencyOptions';
import {useAndroidBack} from '@/lib/device/useAndroidBack';
import {spacing} from '@/styles/tokens';

const STEP_TITLES = [
  'What should we call you?',
  'How often should we remind you?',
  'Before you begin',
] as const;

function StepBars({stepIndex}: {stepIndex: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <Row style={styles.stepBars}>
      {STEP_TITLES.map((title, index) => (
        <View
          key={title}
          style={[
            styles.stepBar,
            {backgroundColor: index <= stepIndex ? colors.accent : colors.headerFill},
          ]}
        />
      ))}
    </Row>
  );
}

export function OnboardingScreen(): ReactElement {
  const journal = useJournal();
  const googleName = useServices().firebase.auth.currentUser?.displayName;
  const signOut = useAction(useSession().end);
  const [stepIndex, setStepIndex] = useState(0);
  const {control, handleSubmit} = useForm<ProfileFields>({
    resolver: zodResolver(profileFieldsSchema),
    defaultValues: {displayName: googleName ?? '', reminderFrequency: 'weekly'},
  });
  const finish = useAction((fields: ProfileFields) => saveProfile(journal, fields));

  const isLastStep = stepIndex === STEP_TITLES.length - 1;
  const goBack = (): void => setStepIndex(stepIndex - 1);
  const goForward = handleSubmit((fields) =>
    isLastStep ? finish.run(fields) : setStepIndex(stepIndex + 1),
  );
  useAndroidBack(stepIndex > 0, goBack);

  return (
    <Screen>
      <ScreenHeader
        overline={`Step ${stepIndex + 1} of ${STEP_TITLES.length}`}
        title={STEP_TITLES[stepIndex] ?? ''}
      >
        <StepBars stepIndex={stepIndex} />
      </ScreenHeader>
      <ScreenScrollView>
        {stepIndex === 0 && (
          <>
            <AppText color="textSecondary">
              This is how Hitherto greets you, and how you appear to any team you join.
            </AppText>
            <FormTextField
              control={control}
              name="displayName"
              label="Your name"
              maxLength={MAX_DISPLAY_NAME_LENGTH}
              autoComplete="name"
              autoCapitalize="words"
              autoFocus
              returnKeyType="next"
              onSubmitEditing={() => goForward()}
            />
            <Column gap="none">
              <AppText variant="detail" color="textSecondary" isCentered>
                Signed in as {journal.email}
              </AppText>
              <Button label="Use another account" variant="text" isCompact onPress={signOut.run} />
            </Column>
          </>
        )}
        {stepIndex === 1 && (
          <>
            <AppText color="textSecondary">
              Hitherto brings past entries back so you can pray over them. Reminders never show your
              words, and your phone will ask you to allow them.
            </AppText>
            <Card style={styles.options}>
              <Controller
                control={control}
                name="reminderFrequency"
                render={({field}) => (
                  <OptionList
                    options={REMINDER_FREQUENCY_OPTIONS}
                    selectedValue={field.value}
                    onSelect={field.onChange}
                  />
                )}
              />
            </Card>
          </>
        )}
        {isLastStep && (
          <>
            <DisclaimerCard />
            <InfoCard
              icon="phone-portrait"
              title="Your journal stays on this phone"
              message="We keep no copy of your entries, and a team sees only what you choose to share. Keep your phone’s backup on, and save a backup from Settings now and then."
            />
          </>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Row>
          {stepIndex > 0 && <Button label="Back" variant="neutral" onPress={goBack} />}
          <Button
            label={isLastStep ? 'Open my journal' : 'Continue'}
            isFlexible
            isLoading={finish.isRunning}
            onPress={goForward}
          />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepBars: {paddingBottom: spacing.sm},
  stepBar: {flex: 1, height: 4, borderRadius: 2},
  options: {paddingVertical: spacing.sm},
});
