import apiPaths from "../apiPaths";

const createAccountService = (httpClient) => ({
  createSession: (body) => httpClient.post(apiPaths.session, body),
  deleteSession: () => httpClient.delete(apiPaths.session),
  getAccount: () => httpClient.get(apiPaths.account),
  updateAccount: (body) => httpClient.patch(apiPaths.account, body),
  deleteAccount: () => httpClient.delete(apiPaths.account),
  submitReceipt: (receipt) => httpClient.post(apiPaths.entitlements, { receipt }),
});

export default createAccountService;
