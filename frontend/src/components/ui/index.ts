// Named one by one, so that each file runs only once something of it is used.
export { AfterFirstFrame } from './after-first-frame';
export { Badge } from './badge';
export { type Action, Banner, ErrorBanner, OfflineBanner } from './banner';
export { type ButtonProps, Button } from './button';
export { Card } from './card';
export { Chip, type Option, ChipGroup } from './chip';
export { ChoiceCard, Checkbox } from './choice';
export { confirm, ConfirmHost } from './confirm';
export { EmptyState } from './empty-state';
export { DateInput } from './form/date-input';
export {
  type FieldFrameProps,
  FieldError,
  FieldFrame,
  PickerButton,
  inputStyles,
} from './form/field-frame';
export {
  type Bound,
  useField,
  TextField,
  BirthDateField,
  DateField,
  SelectField,
  ChipsField,
  SwitchField,
} from './form/fields';
export { type InputProps, Input } from './form/input';
export { type SelectProps, Select } from './form/select';
export {
  confirmDiscard,
  type FormScreenProps,
  FormScreen,
} from './form-screen';
export { type HeaderProps, BackButton, Header } from './header';
export { type IconName, Icon } from './icon';
export { IconButton } from './icon-button';
export { Column, Row, Divider } from './layout';
export { ListRow, DetailRow, Fact } from './list-row';
export { RowSkeletons, TextSkeleton, LoadingState } from './loading-state';
export { PagedList } from './paged-list';
export { type PictureProps, Picture } from './picture';
export { PictureHeader } from './picture-header';
export { ErrorState, type QueryLike, QueryState } from './query-state';
export { SessionBannerContext, type ScreenProps, Screen } from './screen';
export { Section } from './section';
export { Sheet } from './sheet';
export { Stepper } from './stepper';
export { type SwitchRowProps, SwitchRow } from './switch-row';
export { type TappableProps, Tappable } from './tappable';
export { type TextProps, Text } from './text';
export { TextTabs } from './text-tabs';
export { type TimelineEntry, Timeline } from './timeline';
export { ToastHost } from './toast-host';
export { TONES, type Tone } from './tones';
