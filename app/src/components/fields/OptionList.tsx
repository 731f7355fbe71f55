import { searchKey } from '@kursiva/core/rules/searchKey';
import { useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ViewStyle,
} from 'react-native';
import DropDownPicker, { type ItemType } from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from '@/components/fields/TextField';
import { Icon, type IconName } from '@/components/Icon';
import { Stack } from '@/components/layout';
import { useModalProps } from '@/components/overlays/ModalWindow';
import { OverlayHeader } from '@/components/overlays/OverlayHeader';
import { useCloseOnLeave } from '@/components/overlays/useCloseOnLeave';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, shadows, sizes, space } from '@/constants/theme';
import { InSheetContext, LIST_KEYBOARD_PROPS } from '@/platform/keyboard';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  /** A grey line under the label. */
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
}

export interface Choices<Value> {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  /** For choices that the server searches: gets what is typed, and `options` are shown as given. */
  onSearch?: (text: string) => void;
  loading?: boolean;
  /** Shown when there is nothing to choose from. */
  emptyText?: string;
}

interface OptionListProps<Value> extends Choices<Value> {
  id: string;
  title: string;
  /** Where the control that opened the list stands in the window. */
  anchor: LayoutRectangle | null;
  onPick: (option: SelectOption<Value>) => void;
  onClose: () => void;
}

type Focusable = Pick<View, 'focus'> | null | undefined;

const SEARCH_FROM = 9;
const POPOVER = { width: 280, height: 380 };

/** Rises from the bottom on a phone; on a desk it hangs from its control. */
function usePanelPlace(anchor: LayoutRectangle | null, searchable: boolean): ViewStyle[] {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (!anchor) {
    const tallest = window.height - insets.top - 56;
    // A list with a search field keeps its height, so that its matches stay above the keyboard.
    return [styles.rising, searchable ? { height: tallest } : { maxHeight: tallest }];
  }
  const width = Math.max(anchor.width, POPOVER.width);
  const below = window.height - anchor.y - anchor.height;
  const fitsRight = anchor.x + width + space.gutter <= window.width;
  const opensDown = below > POPOVER.height || below > anchor.y;
  return [
    styles.hanging,
    {
      width,
      left: fitsRight ? anchor.x : anchor.x + anchor.width - width,
      maxHeight: Math.min(POPOVER.height, (opensDown ? below : anchor.y) - space.gutter),
    },
    opensDown ? { top: anchor.y + anchor.height } : { bottom: window.height - anchor.y },
  ];
}

/** The open state of a select: the picker's modal list, dressed as one of our own overlays. */
export function OptionList<Value>({
  id,
  title,
  anchor,
  options,
  value,
  onSearch,
  loading,
  emptyText,
  onPick,
  onClose,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  useCloseOnLeave(onClose);
  const modalProps = useModalProps(title);
  const isWide = anchor !== null;
  const insets = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  const searchable = Boolean(onSearch) || options.length >= SEARCH_FROM;
  const place = usePanelPlace(anchor, searchable);
  const wanted = onSearch ? '' : searchKey(typed);
  const shown = options.filter((option) => searchKey(option.label).includes(wanted));

  const chosenIndex = shown.findIndex((option) => option.value === value);
  const initialFocusRef = useRef<Focusable>(null);
  const setInitialFocusTarget = (target: Focusable) => {
    initialFocusRef.current = target;
  };
  // Only once it is shown has the modal saved the previous focus and taken over the focus trap.
  const [isModalShown, setModalShown] = useState(false);
  useEffect(() => {
    if (isModalShown && isWide) initialFocusRef.current?.focus();
  }, [isModalShown, isWide]);

  const rows = shown.map((option, index) => (
    <OptionRow
      key={index}
      ref={!searchable && index === Math.max(chosenIndex, 0) ? setInitialFocusTarget : undefined}
      option={option}
      chosen={index === chosenIndex}
      onPick={onPick}
    />
  ));

  const header = (
    <Stack
      gap={space.small}
      style={[styles.header, !isWide && styles.phoneHeader, searchable && styles.searchHeader]}
    >
      {!isWide && <OverlayHeader title={title} onClose={onClose} />}
      {searchable && (
        <InSheetContext value={false}>
          <SearchField
            ref={setInitialFocusTarget}
            value={typed}
            onChange={(text) => {
              setTyped(text);
              onSearch?.(text);
            }}
          />
        </InSheetContext>
      )}
    </Stack>
  );
  const nothing = typed ? t('kit.noMatches') : (emptyText ?? t('kit.noChoices'));

  return (
    <DropDownPicker
      open
      listMode="MODAL"
      // The picker takes only plain values, so it is given each option's index.
      items={shown.map(({ label }, index) => ({ label, value: index, row: rows[index] }))}
      value={chosenIndex}
      setOpen={onClose}
      setValue={onClose}
      renderListItem={PickerItem}
      ListEmptyComponent={() => (
        <Text tone="secondary" align="center" style={styles.empty}>
          {loading ? t('kit.loading') : nothing}
        </Text>
      )}
      containerStyle={styles.hiddenTrigger}
      props={{ style: styles.gone }}
      modalProps={{ ...modalProps, onShow: () => setModalShown(true) }}
      modalContentContainerStyle={{ backgroundColor: isWide ? colors.clear : colors.scrim }}
      // The picker's close button is stretched behind the list, so a tap outside closes it.
      searchContainerStyle={[StyleSheet.absoluteFill, styles.backdrop]}
      closeIconContainerStyle={[StyleSheet.absoluteFill, styles.backdrop]}
      CloseIconComponent={() => <View />}
      flatListProps={{
        id,
        style: [styles.panel, place],
        contentContainerStyle: {
          paddingBottom: space.small + (isWide ? 0 : insets.bottom + space.small),
        },
        ListHeaderComponent: header,
        stickyHeaderIndices: [0],
        initialNumToRender: 20,
        ...LIST_KEYBOARD_PROPS,
        automaticallyAdjustKeyboardInsets: true,
      }}
    />
  );
}

/** The picker renders `renderListItem` as a component, so an inline function would remount every row. */
function PickerItem({ item }: { item: ItemType<number> & { row?: ReactNode } }) {
  return <>{item.row}</>;
}

interface OptionRowProps<Value> {
  option: SelectOption<Value>;
  chosen: boolean;
  ref?: Ref<View>;
  onPick: (option: SelectOption<Value>) => void;
}

function OptionRow<Value>({ option, chosen, ref, onPick }: OptionRowProps<Value>) {
  const tone = option.disabled ? 'secondary' : 'ink';
  return (
    <Touchable
      ref={ref}
      role="radio"
      aria-checked={chosen}
      disabled={option.disabled}
      onPress={() => onPick(option)}
      style={[styles.option, chosen && styles.chosen]}
    >
      {option.icon && <Icon name={option.icon} tone={tone} />}
      <Stack grow gap={0}>
        <Text variant={chosen ? 'strong' : 'body'} tone={tone}>
          {option.label}
        </Text>
        {option.detail ? (
          <Text variant="small" tone="secondary">
            {option.detail}
          </Text>
        ) : null}
      </Stack>
      {chosen && <Icon name="checkmark" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hiddenTrigger: { position: 'absolute', width: 0, height: 0 },
  gone: { display: 'none' },
  backdrop: {
    marginLeft: 0,
    borderBottomWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    cursor: 'auto',
  },
  panel: { position: 'absolute', backgroundColor: colors.page },
  rising: {
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  hanging: {
    marginVertical: space.tight,
    borderRadius: radius.summary,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  },
  header: { paddingHorizontal: space.small, paddingTop: space.small, backgroundColor: colors.page },
  phoneHeader: {
    paddingHorizontal: space.gutter,
    paddingTop: space.card,
    paddingBottom: space.tight,
  },
  searchHeader: { paddingBottom: space.small },
  option: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    marginHorizontal: space.small,
    paddingHorizontal: space.gap,
    paddingVertical: 6,
    borderRadius: radius.box,
    outlineOffset: -2,
  },
  chosen: { backgroundColor: colors.card },
  empty: { padding: space.gutter },
});
