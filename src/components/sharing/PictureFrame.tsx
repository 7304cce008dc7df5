import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { DarkThemeScope } from '../../theme/ThemeContext';
import { GRADIENTS, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { StudPattern, Wordmark } from '../Brand';
import { Row } from '../Stack';

/** In points. It is about the width of a picture in a chat, so text keeps its size there. */
export const PICTURE_WIDTH = 340;

/** In characters: about two lines in the title font. */
const MAX_LARGE_TITLE_LENGTH = 40;

/** Ignores the system's font size, so that a picture has the same layout on every phone. */
export function PictureText(props: ComponentProps<typeof AppText>) {
  return <AppText allowFontScaling={false} {...props} />;
}

export function PictureTitle({ text }: { text: string }) {
  return (
    <PictureText variant={text.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'}>{text}</PictureText>
  );
}

/** The branded background of a shared picture. It is dark in both modes, and as tall as its children. */
export function PictureFrame({ footnote, children }: PropsWithChildren<{ footnote?: string }>) {
  return (
    <LinearGradient colors={GRADIENTS.navy} start={[0, 0]} end={[1, 1]} style={styles.frame}>
      <DarkThemeScope>
        <StudPattern />
        {children}
        <Row justify={footnote ? 'space-between' : 'center'}>
          <Wordmark fontSize={17} />
          {!!footnote && (
            <PictureText variant="labelStrong" color="textMuted">
              {footnote}
            </PictureText>
          )}
        </Row>
      </DarkThemeScope>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ frame: { width: PICTURE_WIDTH, gap: spacing.lg, padding: spacing.lg } });
