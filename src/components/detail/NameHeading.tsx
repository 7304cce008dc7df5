import { AppText } from '../AppText';

const MAX_LARGE_NAME_LENGTH = 40;

/** The title of a detail screen. A long `name` gets a smaller font and is never truncated. */
export function NameHeading({ name }: { name: string }) {
  return (
    <AppText role="heading" variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}>
      {name}
    </AppText>
  );
}
