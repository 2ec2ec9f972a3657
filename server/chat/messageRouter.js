import { Router } from "express";
import { listMessagesSchema } from "../../common/requestSchemas.js";
import { parseRequest } from "../http/parseRequest.js";
import { omitEmptyValues } from "../omitEmptyValues.js";

export const createMessageRouter = ({ services: { tripAccess, chat }, authenticate }) =>
  Router().get("/trips/:id/messages", authenticate, ({ params, query, userId }, response) => {
    const trip = tripAccess.requireTrip(params.id, userId);
    const page = parseRequest(listMessagesSchema, omitEmptyValues(query));
    response.json(chat.listMessages(trip.id, page));
  });
