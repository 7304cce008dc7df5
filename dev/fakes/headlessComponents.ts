import { useEffect } from 'react';
import type { DatePicker, DatePickerProps } from '../../src/platform/device';
import type { CameraScannerProps, Scanner } from '../../src/platform/media';

export interface FakeScanner extends Scanner {
  /** Returns null while no scanner is mounted. */
  getProps: () => CameraScannerProps | null;
  /** Reports one camera frame. Throws while no scanner is mounted. */
  emitCode: (code: string) => void;
  emitError: () => void;
}

export interface FakeDatePicker extends DatePicker {
  /** Returns null while no calendar is mounted. */
  getProps: () => DatePickerProps | null;
  emitDate: (date: string) => void;
}

/** Creates a component that renders nothing and exposes its props while it is mounted. */
function createHeadlessComponent<Props extends object>(name: string) {
  const mountedProps = new Set<Props>();
  const getProps = () => [...mountedProps].at(-1) ?? null;

  function Component(props: Props) {
    useEffect(() => {
      mountedProps.add(props);
      return () => void mountedProps.delete(props);
    }, [props]);
    return null;
  }

  function requireProps(): Props {
    const props = getProps();
    if (!props) throw new Error(`${name} is not mounted.`);
    return props;
  }

  return { Component, getProps, requireProps };
}

export function createFakeScanner(): FakeScanner {
  const { Component, getProps, requireProps } = createHeadlessComponent<CameraScannerProps>('CameraScanner');
  return {
    CameraScanner: Component,
    getProps,
    emitCode: (code) => requireProps().onCodeDetected(code),
    emitError: () => requireProps().onCameraError(),
  };
}

export function createFakeDatePicker(): FakeDatePicker {
  const { Component, getProps, requireProps } = createHeadlessComponent<DatePickerProps>('Calendar');
  return {
    presentation: 'inline',
    Calendar: Component,
    getProps,
    emitDate: (date) => requireProps().onChange(date),
  };
}
