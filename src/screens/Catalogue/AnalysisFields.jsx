import { useController } from 'react-hook-form';
import { useListAnalysesQuery } from '../../api/catalogueApi';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { SpeciesSelector } from '../../components/SpeciesSelector';
import { useTheme } from '../../context/ThemeContext';
import { formatCategory, formatSampleType } from '../../utils/labels';
import { CodeField, SwitchField } from './fields';
import { TermField } from './TermField';

export function AnalysisFields({ isSaved }) {
  const { tw } = useTheme();
  const analyses = useListAnalysesQuery().data?.items ?? [];
  const species = useController({ name: 'species' });
  return (
    <>
      <Card style={tw`gap-4 pb-1`}>
        <FormField name="name" label="Analysis name" />
        <CodeField name="code" label="Analysis code" isSaved={isSaved} />
        <FormField
          name="turnaroundDays"
          label="Turnaround in working days"
          hint="0 means the same day."
          keyboardType="number-pad"
        />
        <TermField
          name="category"
          label="Category"
          newName="newCategory"
          newLabel="New category"
          knownTerms={analyses.map(analysis => analysis.category)}
          formatTerm={formatCategory}
        />
        <SwitchField
          name="active"
          title="Can be ordered"
          subtitle="Orders already placed can still be completed."
          style={tw`-mt-3`}
        />
      </Card>
      <Card style={tw`gap-4`}>
        <SpeciesSelector
          isMultiple
          value={species.field.value}
          onChange={species.field.onChange}
          error={species.fieldState.error?.message}
        />
        <TermField
          name="sampleTypes"
          label="Sample types"
          newName="newSampleType"
          newLabel="New sample type"
          knownTerms={analyses.flatMap(analysis => analysis.sampleTypes)}
          formatTerm={formatSampleType}
        />
      </Card>
    </>
  );
}
