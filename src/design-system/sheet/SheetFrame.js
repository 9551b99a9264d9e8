import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../Button';
import { holdFocus } from '../focus';
import { Heading } from '../Text';
import { makeStyles } from '../theme';
import { COLUMN, space } from '../tokens';
import { closeSheet } from './sheets';

const MOTION = { duration: 180 };

const useStyles = makeStyles(theme => ({
  scrim: { backgroundColor: theme.scrim },
  leaving: { pointerEvents: 'none' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    backgroundColor: theme.background,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: 2,
    backgroundColor: theme.muted,
    opacity: 0.4,
  },
  content: { paddingHorizontal: space.md, gap: 12 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.sm,
    marginBottom: -space.xs,
  },
  title: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
}));

// The library's own handle and background read as sliders to a screen reader.
function Handle() {
  return <View style={useStyles().handle} />;
}

function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetFrame({ title, isOpen, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [sheet, heading] = [useRef(null), useRef(null)];

  useEffect(() => {
    if (isOpen) return holdFocus(heading.current);
    sheet.current?.close();
    return undefined;
  }, [isOpen, heading, sheet]);

  return (
    <GestureHandlerRootView
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      inert={!isOpen}
      onAccessibilityEscape={closeSheet}
      style={[StyleSheet.absoluteFill, isOpen ? styles.scrim : styles.leaving]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={closeSheet}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.column}>
        <BottomSheet
          ref={sheet}
          enablePanDownToClose
          onClose={closeSheet}
          topInset={top + space.lg}
          animationConfigs={MOTION}
          handleComponent={Handle}
          backgroundComponent={Background}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[styles.content, { paddingBottom: bottom + space.md }]}
            >
              <View style={styles.header}>
                <Heading
                  ref={heading}
                  tabIndex={-1}
                  variant="heading"
                  style={styles.title}
                >
                  {title}
                </Heading>
                <IconButton
                  label={t('close')}
                  icon="close"
                  tone="muted"
                  onPress={closeSheet}
                />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </GestureHandlerRootView>
  );
}
