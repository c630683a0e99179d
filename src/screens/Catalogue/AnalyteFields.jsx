import { View } from 'react-native';
import { Divider } from '../../components/Divider';
import { FormField } from '../../components/FormField';
import { useTheme } from '../../context/ThemeContext';
import { BandList, OptionList, RangeList } from './analyteFieldArrays';
import { BoundFields, ChoiceField, CodeField, SwitchField } from './fields';
import { RESULT_TYPE_OPTIONS } from './resultTypes';

const FLAG_SOURCE_OPTIONS = [
  { value: 'referenceRanges', label: 'Ranges per species' },
  { value: 'bands', label: 'Bands' },
];
const OPTION_HINTS = {
  numeric:
    'Options are words accepted instead of a number, such as “Not detected”.',
  choice: 'The result is one of these options.',
};

function NumericFields({ name, flagSource }) {
  const { tw } = useTheme();
  return (
    <>
      <View style={tw`flex-row flex-wrap gap-3`}>
        <FormField
          name={`${name}.unit`}
          label="Unit (optional)"
          autoCapitalize="none"
          autoCorrect={false}
          style={tw`grow basis-24`}
        />
        <FormField
          name={`${name}.decimalPlaces`}
          label="Decimal places"
          keyboardType="number-pad"
          style={tw`grow basis-24`}
        />
      </View>
      <BoundFields
        lowName={`${name}.minValue`}
        highName={`${name}.maxValue`}
        lowLabel="Refuse below"
        highLabel="Refuse above"
      />
      <Divider />
      <ChoiceField
        name={`${name}.flagSource`}
        label="Flag results by"
        options={FLAG_SOURCE_OPTIONS}
      />
      {flagSource === 'bands' ? (
        <BandList name={`${name}.bands`} />
      ) : (
        <RangeList name={`${name}.referenceRanges`} />
      )}
    </>
  );
}

/** `name` is the path of the analyte, and `analyte` its current form values. */
export function AnalyteFields({ name, analyte }) {
  const { resultType } = analyte;
  return (
    <>
      <FormField name={`${name}.name`} label="Analyte name" />
      <CodeField
        name={`${name}.code`}
        label="Analyte code"
        isSaved={analyte.isSaved}
      />
      <ChoiceField
        name={`${name}.resultType`}
        label="Result type"
        options={RESULT_TYPE_OPTIONS}
      />
      {resultType === 'numeric' && (
        <NumericFields name={name} flagSource={analyte.flagSource} />
      )}
      {resultType !== 'text' && (
        <>
          <Divider />
          <OptionList
            name={`${name}.options`}
            hint={OPTION_HINTS[resultType]}
          />
        </>
      )}
      <View>
        <Divider />
        <SwitchField
          name={`${name}.isRequired`}
          title="Required"
          subtitle="Needed before a sample can be final."
        />
        <Divider />
        <SwitchField
          name={`${name}.active`}
          title="Active"
          subtitle="Turn off to stop measuring it. Saved results stay."
        />
      </View>
    </>
  );
}
