import { App } from 'cabas-mobile/src/App';
import type { ReactElement } from 'react';

export function Preview(): ReactElement {
  return <App />;
}
