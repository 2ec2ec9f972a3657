import { Router } from "express";
import {
  createSessionSchema,
  submitReceiptSchema,
  updateAccountSchema,
} from "../../common/requestSchemas.js";
import { parseRequest } from "../http/parseRequest.js";

export const createAccountRouter = ({ services, authenticate, addressLimiter }) => {
  const { users, accounts, entitlements } = services;
  const router = Router();

  router.post("/auth/session", async (request, response) => {
    const body = parseRequest(createSessionSchema, request.body);
    if (!users.findUserByDeviceKey(body.deviceKey)) await addressLimiter.countNewUser(request);
    response.json(users.signIn(body));
  });

  router.delete("/auth/session", authenticate, ({ userId }, response) => {
    accounts.signOut(userId);
    response.status(204).end();
  });

  router.get("/account", authenticate, ({ userId }, response) => {
    response.json({ user: users.getProfile(userId) });
  });

  router.patch("/account", authenticate, ({ userId, body }, response) => {
    accounts.renameUser(userId, parseRequest(updateAccountSchema, body).displayName);
    response.json({ user: users.getProfile(userId) });
  });

  router.delete("/account", authenticate, ({ userId }, response) => {
    accounts.deleteAccount(userId);
    response.status(204).end();
  });

  router.post("/entitlements", authenticate, async ({ userId, body }, response) => {
    await entitlements.redeemReceipt(userId, parseRequest(submitReceiptSchema, body).receipt);
    response.json({ user: users.getProfile(userId) });
  });

  return router;
};
