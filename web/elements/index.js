// Babel calls this in place of jsx() where a key follows spread props.
export { createElement } from 'react';
