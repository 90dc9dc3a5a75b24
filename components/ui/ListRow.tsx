import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useScreenSize } from '@/hooks/useScreenSize';

export type RowPosition = 'first' | 'middle' | 'last' | 'only';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: string;
  maxTitleLineCount?: number;
  subtitleColor?: string;
  leading?: ReactNode;
  /** Stacked and right-aligned, such as an amount above a pill. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to true for a pressable row with no `trailing`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** Draws the row's own part of a card, for a virtualised list. Omit inside a `ListGroup`. */
  position?: RowPosition;
  'aria-label'?: string;
  tabIndex?: 0 | -1;
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  maxTitleLineCount,
  subtitleColor = colors.secondary,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDisabled = false,
  position,
  'aria-label': ariaLabel,
  tabIndex,
}: ListRowProps) {
  const { hasLargeText, hasShortLines } = useScreenSize();
  const content = (
    <>
      {hasShortLines ? null : leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text
            variant="strong"
            color={isDisabled ? colors.secondary : titleColor}
            numberOfLines={maxTitleLineCount}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color={subtitleColor}>
              {subtitle}
            </Text>
          ) : null}
          {trailing && hasLargeText ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
        </View>
        {trailing && !hasLargeText ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {hasChevron && !isDisabled && !hasLargeText ? (
        <Icon name="chevron-forward" size={18} color={colors.secondary} />
      ) : null}
    </>
  );

  return (
    <View
      style={[
        position && styles.cardPart,
        (position === 'first' || position === 'only') && styles.cardTop,
        (position === 'last' || position === 'only') && styles.cardBottom,
      ]}
    >
      {onPress ? (
        <Touchable
          aria-label={ariaLabel}
          tabIndex={tabIndex}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  // `trailing` moves to its own line when it would leave the text less than its `flexBasis`.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexBasis: 112, flexGrow: 1, flexShrink: 1, gap: 1 },
  trailing: { marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
  stackedTrailing: { alignItems: 'flex-start', gap: spacing.xs },
  cardPart: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  cardTop: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  cardBottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
