import { render, screen } from '@testing-library/react-native';
import { SampleSwitcher } from '../../../src/screens/EnterResults/SampleSwitcher';

it.each(['Bruno', 'W'.repeat(60)])(
  'sets no line limit on the animal ID %s',
  animalRef => {
    const sample = { animalRef, species: 'dog', sampleType: 'serum' };
    render(<SampleSwitcher samples={[sample]} currentIndex={0} />);
    expect(screen.getByText(new RegExp(animalRef))).not.toHaveProp(
      'numberOfLines',
    );
  },
);
