/** What has to be remembered while the user is on the provider's page. */
export interface Attempt {
  provider: string;
  state: string;
  codeVerifier: string;
}

/** An attempt, and the address at which the user came back from it. */
export interface Arrival {
  attempt: Attempt;
  url: string;
}
