export { checkDraft, validInput, type Draft } from './checkDraft';
export * from './fields';
export { FormScreen } from './FormScreen';
export { FormSheet } from './FormSheet';
export { ReasonSheet } from './ReasonSheet';
export { SubmitButton } from './SubmitButton';
export { useEndpointForm, type EndpointForm } from './useEndpointForm';
