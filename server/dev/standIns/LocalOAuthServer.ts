import { randomUUID } from "node:crypto";
import { escape } from "es-toolkit";
import express, { Router, type RequestHandler } from "express";
import { OAuth2Issuer } from "oauth2-mock-server";
import type { AuthProvider } from "../../src/features/account/schemas.ts";
import { ISSUER_URLS, LOCAL_CLIENT } from "./oauthClients.ts";
import {
  PROVIDER_CONTRACTS,
  type AuthorizationRequest,
  type ProviderContract,
} from "./providerContracts.ts";

type FormHandler = RequestHandler<object, unknown, Record<string, string | undefined>>;

/** Serves one provider's key set, authorization, token and revocation endpoints. */
export class LocalOAuthServer {
  readonly issuer = new OAuth2Issuer();
  /** Holds the refresh tokens that are not revoked. */
  readonly subjectsByRefreshToken = new Map<string, string>();
  /** False simulates an outage of every endpoint. */
  isAvailable = true;
  private readonly contract: ProviderContract;
  private readonly authorizationsByCode = new Map<string, AuthorizationRequest>();
  private signingKeyId?: string;

  constructor(provider: AuthProvider) {
    this.issuer.url = ISSUER_URLS[provider];
    this.contract = PROVIDER_CONTRACTS[provider];
  }

  /** Publishes a new key and signs every later token with it. */
  async rotateSigningKey(): Promise<void> {
    this.signingKeyId = (await this.issuer.keys.generate("RS256")).kid;
  }

  signIdToken(claims: object): Promise<string> {
    const defaultClaims = { aud: LOCAL_CLIENT.id, email_verified: true };
    return this.issuer.buildToken({
      kid: this.signingKeyId,
      scopesOrTransform: (_header, payload) => Object.assign(payload, defaultClaims, claims),
    });
  }

  createRouter(): Router {
    return Router()
      .use((_request, response, next) => (this.isAvailable ? next() : response.sendStatus(503)))
      .get("/keys", (_request, response) => response.json({ keys: this.issuer.keys.toJSON() }))
      .get("/authorize", this.authorizeUser)
      .post("/token", express.urlencoded(), this.authenticateClient, this.exchangeCode)
      .post("/revoke", express.urlencoded(), this.authenticateClient, this.revokeToken);
  }

  private readonly authorizeUser: RequestHandler = async (request, response) => {
    const authorization = this.contract.authorizationSchema.safeParse(request.query).data;
    if (!authorization) return response.status(400).json({ error: "invalid_request" });

    const code = randomUUID();
    this.authorizationsByCode.set(code, authorization);
    const fields = new URLSearchParams({ code, state: authorization.state });
    if (authorization.response_type.includes("id_token")) {
      fields.set("id_token", await this.signIdToken(getIdentityClaims(authorization)));
    }
    if (authorization.response_mode === "form_post") {
      return response.send(renderFormPost(authorization.redirect_uri, fields));
    }
    return response.redirect(`${authorization.redirect_uri}?${fields.toString()}`);
  };

  private readonly authenticateClient: FormHandler = async ({ body }, response, next) => {
    const isSecretValid = await this.contract.isClientSecretValid(body.client_secret ?? "");
    if (body.client_id === LOCAL_CLIENT.id && isSecretValid) return next();
    return response.status(400).json({ error: "invalid_client" });
  };

  private readonly exchangeCode: FormHandler = async ({ body }, response) => {
    const { grant_type: grantType, code = "", redirect_uri: redirectUri } = body;
    if (grantType !== "authorization_code") {
      return response.status(400).json({ error: "unsupported_grant_type" });
    }
    const authorization = this.authorizationsByCode.get(code);
    this.authorizationsByCode.delete(code);
    if (!authorization || authorization.redirect_uri !== redirectUri) {
      return response.status(400).json({ error: "invalid_grant" });
    }

    const refreshToken = randomUUID();
    this.subjectsByRefreshToken.set(refreshToken, authorization.login_hint);
    return response.json({
      token_type: "Bearer",
      access_token: randomUUID(),
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: await this.signIdToken(getIdentityClaims(authorization)),
    });
  };

  private readonly revokeToken: FormHandler = ({ body }, response) => {
    this.subjectsByRefreshToken.delete(body.token ?? "");
    response.end();
  };
}

function getIdentityClaims({ login_hint: subject, nonce }: AuthorizationRequest): object {
  return { sub: subject, email: `${subject}@example.com`, nonce };
}

function renderFormPost(action: string, fields: URLSearchParams): string {
  const inputs = [...fields].map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${escape(value)}">`,
  );
  return `<!doctype html>
    <form method="post" action="${escape(action)}">${inputs.join("")}</form>
    <script>document.forms[0].submit();</script>`;
}
