import { testPorts } from '../../dev/ports';

export const API_URL = `http://localhost:${testPorts.api}`;
export const PREVIEW_URL = `http://localhost:${testPorts.preview}`;
export const WORKSPACE_URL = `${API_URL}/workspace`;
