import { makeOptional, optionalTextSchema } from '@media-control/services/parsing/tolerant-schemas';
import { z } from '@media-control/tree-shaken/zod';
import { XMLParser } from 'fast-xml-parser';
import { parse as parseIni } from 'ini';
import { FAILSAFE_SCHEMA, load as parseYaml } from 'js-yaml';

export interface ServiceSettings {
  apiKey?: string;
  urlBase?: string;
  /** The port inside the container. */
  port?: number;
}

export interface SettingsFile {
  /** Where the common images keep it. The first that exists is read. */
  paths: string[];
  /** Throws when `text` is not in the file's format. */
  parseSettings: (text: string) => ServiceSettings;
}

export const optionalPortSchema = makeOptional(z.coerce.number().int().min(1).max(65_535));

// The XML and YAML parsers must keep values as text: a hex key such as 1234e5 also reads as a number.
const xmlParser = new XMLParser({ parseTagValue: false });

const servarrSchema = z.object({
  Config: z.object({ ApiKey: optionalTextSchema, UrlBase: optionalTextSchema, Port: optionalPortSchema }),
});

export const SERVARR_FILE: SettingsFile = {
  paths: ['/config/config.xml'],
  parseSettings(text) {
    const { Config } = servarrSchema.parse(xmlParser.parse(text));
    return { apiKey: Config.ApiKey, urlBase: Config.UrlBase, port: Config.Port };
  },
};

const bazarrSchema = z.object({
  auth: z.object({ apikey: optionalTextSchema }),
  general: z.object({ base_url: optionalTextSchema, port: optionalPortSchema }),
});

export const BAZARR_FILE: SettingsFile = {
  paths: ['/config/config/config.yaml'],
  parseSettings(text) {
    const { auth, general } = bazarrSchema.parse(parseYaml(text, { schema: FAILSAFE_SCHEMA }));
    return { apiKey: auth.apikey, urlBase: general.base_url, port: general.port };
  },
};

const jackettSchema = z.object({
  APIKey: optionalTextSchema,
  BasePathOverride: optionalTextSchema,
  Port: optionalPortSchema,
});

export const JACKETT_FILE: SettingsFile = {
  paths: ['/config/Jackett/ServerConfig.json', '/config/ServerConfig.json'],
  parseSettings(text) {
    const settings = jackettSchema.parse(JSON.parse(text));
    return { apiKey: settings.APIKey, urlBase: settings.BasePathOverride, port: settings.Port };
  },
};

const sabnzbdSchema = z.object({
  misc: z.object({ api_key: optionalTextSchema, url_base: optionalTextSchema, port: optionalPortSchema }),
});

export const SABNZBD_FILE: SettingsFile = {
  paths: ['/config/sabnzbd.ini'],
  parseSettings(text) {
    const { misc } = sabnzbdSchema.parse(parseIni(text));
    return { apiKey: misc.api_key, urlBase: misc.url_base, port: misc.port };
  },
};

const seerrSchema = z.object({ main: z.object({ apiKey: optionalTextSchema }) });

export const SEERR_FILE: SettingsFile = {
  paths: ['/app/config/settings.json', '/config/settings.json'],
  parseSettings: (text) => seerrSchema.parse(JSON.parse(text)).main,
};

const tautulliSchema = z.object({
  General: z.object({ api_key: optionalTextSchema, http_root: optionalTextSchema, http_port: optionalPortSchema }),
});

export const TAUTULLI_FILE: SettingsFile = {
  paths: ['/config/config.ini'],
  parseSettings(text) {
    const { General } = tautulliSchema.parse(parseIni(text));
    return { apiKey: General.api_key, urlBase: General.http_root, port: General.http_port };
  },
};
