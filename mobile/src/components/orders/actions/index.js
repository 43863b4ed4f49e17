export { ActionButton } from './ActionButton';
export { arrangeActions, describeAction } from './actionTable';
export { useActionFlow } from './useActionFlow';
