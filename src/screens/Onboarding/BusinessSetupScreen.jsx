import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useRegisterBusinessMutation } from '../../api/businessesApi';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useScrollToLastField } from '../../hooks/useScrollToLastField';
import { BusinessFields, businessSchema } from '../Business/BusinessFields';
import { EMPTY_FARM, FarmFields, farmSchema } from '../Business/FarmFields';
import { SignOutButton } from '../Profile/SignOutButton';
import { OnboardingIntro } from './OnboardingIntro';

const setupSchema = v.object({ ...businessSchema.entries, farm: farmSchema });

/** The navigator replaces this screen with the tabs once the user has a business. */
export function BusinessSetupScreen() {
  const form = useForm({
    resolver: valibotResolver(setupSchema),
    defaultValues: { name: '', taxId: '', farm: EMPTY_FARM },
  });
  const scrollRef = useScrollToLastField(form, 'farm.species');
  const [submitForm, { isLoading }] = useFormSubmit(
    form,
    useRegisterBusinessMutation(),
  );

  return (
    <Screen>
      <ScreenHeader title="Your business" leading="none" />
      <ScrollScreen ref={scrollRef}>
        <OnboardingIntro
          title="Who are the results for?"
          message="A farm, a clinic or a household with pets. You can change these details later."
        />
        <BusinessFields form={form} />
        <SectionHeader title="First farm or site" />
        <FarmFields form={form} namePrefix="farm." />
        <SignOutButton variant="link" />
      </ScrollScreen>
      <ActionBar>
        <Button label="Finish" isLoading={isLoading} onPress={submitForm} />
      </ActionBar>
    </Screen>
  );
}
