import { getDefaultConfig } from 'expo/metro-config.js';
import { buildPdfViewer } from './services/pdf/buildViewer.js';

buildPdfViewer();

export function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module runs when it is first used, so launch pays only for the first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

export default metroConfigFor(import.meta.dirname);
