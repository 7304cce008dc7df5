import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from './EmptyState';
import { ScrollBody } from './Screen';

/** A scrolling body that centers a heading and its `children` as one group. */
export function SummaryBody({ children, ...headingProps }: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollBody style={styles.body}>
      {/* The wrapper keeps EmptyState from taking the free space between the heading and the children. */}
      <View>
        <EmptyState {...headingProps} />
      </View>
      {children}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ body: { justifyContent: 'center' } });
