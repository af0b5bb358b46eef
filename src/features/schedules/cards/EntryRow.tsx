import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components';

export interface EntryState {
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  isDisabled?: boolean;
  notice?: string;
}

interface EntryRowProps extends EntryState {
  entryId: string;
  title: string;
  /** Absent on an instruction. */
  dose?: string;
  detail?: string;
  note?: string;
  catalogWarning?: string;
  preHarvestWarning?: string;
  onPress?: (entryId: string) => void;
}

interface RemarkProps {
  icon: IconName;
  color: 'warning' | 'danger';
  text: string | undefined;
}

function Remark({ icon, color, text }: RemarkProps): ReactElement | null {
  if (!text) return null;
  return (
    <View className="flex-row gap-1">
      <View className="pt-0.5">
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text variant="secondary" weight="medium" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

const ROW_CLASSES = 'flex-row items-center gap-3 py-1.5';

/** Its props are primitives, so it skips a render even when the form clones the schedule. */
export const EntryRow = memo(function EntryRow(props: EntryRowProps): ReactElement {
  const { title, dose, detail, note, catalogWarning, preHarvestWarning, notice } = props;
  const { entryId, isSelected, isDisabled, onPress } = props;
  const content = (
    <View className="flex-1">
      {/* A dose that does not fit beside the name moves below it whole. */}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text weight={dose ? 'semibold' : 'regular'} className="shrink">
          {title}
        </Text>
        {dose ? (
          <Text variant="strong" className="shrink">
            {dose}
          </Text>
        ) : null}
      </View>
      {detail ? <Text variant="secondary">{detail}</Text> : null}
      {note ? (
        <Text variant="secondary" color="foreground">
          {note}
        </Text>
      ) : null}
      <Remark icon="alert-outline" color="danger" text={preHarvestWarning} />
      <Remark icon="cancel" color="warning" text={catalogWarning} />
      <Remark icon="calendar-clock-outline" color="warning" text={notice} />
    </View>
  );

  if (!onPress || isDisabled) {
    return (
      <View accessible className={ROW_CLASSES}>
        {isDisabled && <Icon name="checkbox-blank-off-outline" size={26} color="secondary" />}
        {content}
      </View>
    );
  }
  const texts = [title, dose, detail, note, preHarvestWarning, catalogWarning, notice];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityLabel={texts.filter(Boolean).join(', ')}
      onPress={() => onPress(entryId)}
      className={`min-h-touch ${ROW_CLASSES}`}
    >
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={isSelected ? 'primary' : 'secondary'}
        />
      )}
      {content}
    </Touchable>
  );
});
