export { Avatar } from './Avatar';
export { Button, type ButtonProps } from './Button';
export { CallButton } from './CallButton';
export { Card } from './Card';
export { Chip, ChipGrid, ChipRow } from './Chip';
export { EmptyState, Failed, type EmptyStateProps } from './EmptyState';
export { DateField, DateTimeField, TimeField, type DateFieldProps } from './fields/DateField';
export { Field } from './fields/Field';
export type { SelectOption } from './fields/OptionList';
export { PillSelect, SelectField, type SelectFieldProps } from './fields/SelectField';
export { Stepper, type StepperProps } from './fields/Stepper';
export {
  AmountField,
  SearchField,
  TextField,
  type AmountFieldProps,
  type TextFieldProps,
} from './fields/TextField';
export { CheckRow, SwitchRow, type ToggleProps } from './fields/toggles';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { KeyValue } from './KeyValue';
export { Columns, Divider, Row, Stack, useIsCompact, useIsNarrow, useIsWide } from './layout';
export { ListRow, type ListRowProps } from './ListRow';
export { Notice } from './Notice';
export { OverlayProvider } from './overlays/OverlayProvider';
export { confirm, toast } from './overlays/overlayStore';
export { Sheet, type SheetProps } from './overlays/Sheet';
export { ProgressBar } from './ProgressBar';
export { Screen, ScreenBannersContext, ScreenBody, type ScreenProps } from './Screen';
export { SectionHeader } from './SectionHeader';
export { Segmented, type SegmentedProps } from './Segmented';
export { Skeleton } from './Skeleton';
export { StatCard } from './StatCard';
export { SummaryCard } from './SummaryCard';
export { Tag } from './Tag';
export { Text } from './Text';
export { TimeBox } from './TimeBox';
export { Touchable } from './Touchable';
export { Wordmark } from './Wordmark';
