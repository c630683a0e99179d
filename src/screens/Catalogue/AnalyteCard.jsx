import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { joinDetails } from '../../utils/text';
import { AnalyteFields } from './AnalyteFields';
import { findErrorMessage } from './formValues';
import { formatResultType } from './resultTypes';

function AnalyteActions({ onMoveUp, onMoveDown, onRemove }) {
  const { tw } = useTheme();
  const canMove = Boolean(onMoveUp || onMoveDown);
  if (!canMove && !onRemove) {
    return null;
  }

  const renderMoveButton = (label, icon, onPress) => (
    <IconButton
      icon={icon}
      label={label}
      variant="filled"
      size={48}
      isDisabled={!onPress}
      onPress={onPress}
    />
  );

  return (
    <View
      style={tw`flex-row flex-wrap items-center gap-2 border-t border-border py-3`}
    >
      {canMove && renderMoveButton('Move up', ArrowUp, onMoveUp)}
      {canMove && renderMoveButton('Move down', ArrowDown, onMoveDown)}
      {onRemove && (
        <Button
          label="Remove analyte"
          variant="link"
          tone="red"
          style={tw`ml-auto`}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

/** A collapsible analyte editor. `onMoveUp` and `onMoveDown` are undefined at the list's ends. */
export function AnalyteCard({
  name,
  defaultValue,
  onMoveUp,
  onMoveDown,
  onRemove,
}) {
  const { tw } = useTheme();
  const analyte = useWatch({ name }) ?? defaultValue;
  const hasError = Boolean(
    findErrorMessage(get(useFormState({ name }).errors, name)),
  );
  const [isExpanded, setIsExpanded] = useState(!analyte.isSaved);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  const title = analyte.name.trim() || 'New analyte';

  return (
    <Card
      role="group"
      aria-label={title}
      style={tw.style('py-0', hasError && 'border-red')}
    >
      <ListRow
        title={title}
        subtitle={joinDetails(
          formatResultType(analyte.resultType),
          analyte.resultType === 'numeric' && analyte.unit,
          !analyte.isRequired && 'Optional',
        )}
        trailing={
          <View style={tw`flex-row items-center gap-2`}>
            {!analyte.active && <Badge label="Inactive" />}
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" />
          </View>
        }
        hasChevron={false}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <View style={tw`gap-4`}>
            <AnalyteFields name={name} analyte={analyte} />
          </View>
          <AnalyteActions
            onMoveUp={onMoveUp}
            onMoveDown={onMoveDown}
            onRemove={analyte.isSaved ? undefined : onRemove}
          />
        </>
      )}
    </Card>
  );
}
