import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, ReactElement, ReactNode } from 'react';
import type { pageLayout as phoneLayout } from './page';

/** A detached screen gets `display: none`, and is styled and laid out afresh on Back. */
export const DETACH_COVERED_SCREENS = false;

const IN_FRONT: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
};
const COVERED: CSSProperties = { ...IN_FRONT, contentVisibility: 'hidden' };

/** A covered screen keeps its layout, but is neither painted nor reached by keyboard. */
function Page({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return (
    <div inert={!focused} style={focused ? IN_FRONT : COVERED}>
      {children}
    </div>
  );
}

export const pageLayout: typeof phoneLayout = ({ children }) => (
  <Page>{children}</Page>
);
