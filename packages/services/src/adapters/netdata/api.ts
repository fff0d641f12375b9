import type { HttpClient } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import { memoizeSuccess } from '../../http/memoize-success';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError, type ServiceErrorKind } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import { parseJson } from '../../parsing/parse-json';
import { type AgentInfo, type ChartRow, chartRowsSchema, infoV1Schema, infoV3Schema } from './schemas';

/** 451 means that the agent's address list refuses the caller. */
const ERROR_KIND_BY_STATUS: Record<number, ServiceErrorKind> = {
  403: 'forbidden',
  412: 'unauthorised',
  451: 'forbidden',
};

const TEMPERATURE_CONTEXT = 'system.hw.sensor.temperature.input';
/** The hottest sensor of the kernel's CPU temperature drivers. */
const CPU_SENSOR_QUERY = { scope_instances: '*coretemp*|*k10temp*|*cpu_thermal*', aggregation: 'max' };

export interface TimeWindow {
  durationSec: number;
  pointCount: number;
}

export interface NetdataApi {
  getAgentInfo(): Promise<AgentInfo>;
  /** Returns no rows for a chart that the agent does not collect. */
  readChart(name: string, timeWindow: TimeWindow): Promise<ChartRow[]>;
  readCpuTemperature(timeWindow: TimeWindow): Promise<ChartRow[]>;
}

function refineError(error: ServiceError, { status }: HttpResponse): ServiceError {
  const kind = ERROR_KIND_BY_STATUS[status];
  return kind && error.kind !== 'proxyLogin' ? new ServiceError(kind, error.message, { status }) : error;
}

function isNotFound({ status }: HttpResponse): boolean {
  return status === 404;
}

export async function fetchAgentInfo(http: HttpClient): Promise<AgentInfo> {
  const response = await http.sendRequest({ path: '/api/v3/info', isExpectedResponse: isNotFound, refineError });
  return isNotFound(response)
    ? http.requestJson(infoV1Schema, { path: '/api/v1/info', refineError })
    : parseJson(infoV3Schema, response);
}

function createDataRequest({ apiVersion, machineId }: AgentInfo, name: string, timeWindow: TimeWindow): HttpRequest {
  const query = { after: -timeWindow.durationSec, points: timeWindow.pointCount };
  // Without scope_nodes, a parent agent averages over every host that streams to it.
  return apiVersion === 3
    ? { path: '/api/v3/data', query: { ...query, scope_nodes: machineId, scope_contexts: name, options: 'minify' } }
    : { path: '/api/v1/data', query: { ...query, chart: name } };
}

export function createNetdataApi({ http: anonymousHttp, credentials: { token } }: AdapterContext): NetdataApi {
  const http = anonymousHttp.withDefaults({ headers: token ? { authorization: `Bearer ${token}` } : {}, refineError });
  const getAgentInfo = memoizeSuccess(() => fetchAgentInfo(http));

  async function requestRows(request: HttpRequest): Promise<ChartRow[]> {
    const response = await http.sendRequest({ ...request, isExpectedResponse: isNotFound });
    return isNotFound(response) ? [] : parseJson(chartRowsSchema, response);
  }

  return {
    getAgentInfo,
    readChart: async (name, timeWindow) => requestRows(createDataRequest(await getAgentInfo(), name, timeWindow)),
    async readCpuTemperature(timeWindow) {
      const agentInfo = await getAgentInfo();
      const { path, query } = createDataRequest(agentInfo, TEMPERATURE_CONTEXT, timeWindow);
      return agentInfo.apiVersion === 3 ? requestRows({ path, query: { ...query, ...CPU_SENSOR_QUERY } }) : [];
    },
  };
}
