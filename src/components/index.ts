export { ActionTile } from './controls/ActionTile';
export { Button, FloatingButton, type Action } from './controls/Button';
export { Chip } from './controls/Chip';
export {
  ChoiceChips,
  FilterChips,
  LanguageChips,
  SegmentedControl,
  type ChoiceOption,
} from './controls/choices';
export { IconButton } from './controls/IconButton';
export { SearchField } from './controls/SearchField';
export { CheckboxRow, SwitchRow } from './controls/ToggleRow';
export { Touchable } from './controls/Touchable';
export { Avatar } from './display/Avatar';
export { Banner } from './display/Banner';
export { Card } from './display/Card';
export { GradientFill } from './display/GradientFill';
export { Icon, IconBadge, type IconName } from './display/Icon';
export { ListRow } from './display/ListRow';
export { ProgressBar, ProgressRing } from './display/Progress';
export { SectionHeader } from './display/SectionHeader';
export { DayTag, SyncTag, Tag } from './display/Tag';
export { Text } from './display/Text';
export { Divider, ValueRow } from './display/ValueRow';
export { ChoiceField } from './form/ChoiceField';
export { CodeField } from './form/CodeField';
export { DateField, DateTimeField, usePickDate } from './form/dateFields';
export { DateRangeSheet } from './form/DateRangeSheet';
export { ErrorText, FieldFrame } from './form/FieldFrame';
export { FieldGroup } from './form/FieldGroup';
export { formatFieldMessage } from './form/fieldMessage';
export { PickerField } from './form/PickerField';
export { SelectBox } from './form/SelectBox';
export { TextField } from './form/TextField';
export { useField } from './form/useField';
export { Illustration } from './illustrations/Illustration';
export { OrchardScene } from './illustrations/OrchardScene';
export { Footer } from './layout/Footer';
export { FormScreen } from './layout/FormScreen';
export { PagedList, type PagedQuery } from './layout/PagedList';
export { Screen, StackScreen, TabScreen } from './layout/screens';
export { ScrollContent } from './layout/ScrollContent';
export { ActionSheet, type SheetAction } from './overlays/ActionSheet';
export { BottomSheet } from './overlays/BottomSheet';
export { useConfirm } from './overlays/confirmContext';
export { PickerSheet, type PickerOption } from './overlays/PickerSheet';
export { useToast } from './overlays/toastContext';
export { UiProvider } from './overlays/UiProvider';
export { EmptyState } from './states/EmptyState';
export { QueryState } from './states/QueryState';
export { Skeleton } from './states/Skeleton';
