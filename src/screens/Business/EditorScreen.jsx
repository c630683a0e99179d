export { EditorScreen } from '../../components/EditorScreen';
