import { Router } from "express";
import { createTripSchema, joinTripSchema, updateTripSchema } from "../../common/requestSchemas.js";
import { parseRequest } from "../http/parseRequest.js";
import { serializeTrip } from "./tripRules.js";

export const createTripRouter = ({ clock, services, authenticate, addressLimiter }) => {
  const { users, tripAccess, trips, memberships } = services;
  const router = Router();
  const requireOwnedTrip = ({ params, userId }) => tripAccess.requireOwnedTrip(params.id, userId);
  const toTripBody = (trip) => ({ trip: serializeTrip(trip, clock.now()) });

  router.post("/trips", authenticate, ({ userId, body }, response) => {
    const trip = trips.createTrip(userId, parseRequest(createTripSchema, body));
    response.status(201).json({ ...toTripBody(trip), user: users.getProfile(userId) });
  });

  router.get("/trips", authenticate, ({ userId }, response) => {
    response.json(tripAccess.listTrips(userId));
  });

  router.post("/trips/join", async (request, response) => {
    const body = parseRequest(joinTripSchema, request.body);
    await addressLimiter.countJoinAttempt(request, memberships.isKnownCode(body.code));
    if (!memberships.checkJoin(body).user) await addressLimiter.countNewUser(request);
    response.json(memberships.joinTrip(body));
  });

  router.get("/trips/:id", authenticate, ({ params, userId }, response) => {
    const trip = tripAccess.requireTrip(params.id, userId);
    response.json({ ...toTripBody(trip), members: tripAccess.listMembers(trip, userId) });
  });

  router.patch("/trips/:id", authenticate, (request, response) => {
    const trip = requireOwnedTrip(request);
    response.json(toTripBody(trips.updateTrip(trip, parseRequest(updateTripSchema, request.body))));
  });

  router.post("/trips/:id/close", authenticate, (request, response) => {
    response.json(toTripBody(trips.closeTrip(requireOwnedTrip(request))));
  });

  router.post("/trips/:id/code", authenticate, (request, response) => {
    response.json(toTripBody(trips.replaceCode(requireOwnedTrip(request))));
  });

  router.post("/trips/:id/leave", authenticate, ({ params, userId }, response) => {
    const { trip } = tripAccess.requireMembership(params.id, userId);
    memberships.changeMemberState(trip, userId, "leave");
    response.status(204).end();
  });

  for (const action of ["remove", "block", "unblock"]) {
    router.post(`/trips/:id/members/:uid/${action}`, authenticate, (request, response) => {
      memberships.changeMemberState(requireOwnedTrip(request), request.params.uid, action);
      response.status(204).end();
    });
  }

  return router;
};
