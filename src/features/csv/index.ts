export { CsvExportScreen } from './CsvExportScreen';
export { CsvImportScreen } from './CsvImportScreen';
