import { Router } from "express";
import { openGeodata } from "../../server/geodata/openGeodata.js";
import createLandLookup from "./createLandLookup.js";
import { listTripCodes } from "./DemoMember.js";
import { DEMO_CREW_PATH } from "./demoTrip.js";
import { PERSONAS } from "./personas.js";
import startDemoCrew from "./startDemoCrew.js";

/**
 * Runs demo crews in the development server's process, so that they outlive a page reload. `clips`
 * is the result of `loadSpeechClips`. Mount `router`, then call `start` once the server listens.
 */
const createDemoService = ({ clips, geodataPath }) => {
  const geodata = openGeodata(geodataPath);
  if (!geodata) throw new Error(`geodataPath ${geodataPath} does not exist`);
  const isOnLand = createLandLookup(geodata);
  const crewsByTripId = new Map();
  let serverUrl = null;

  const replaceCrew = async (options) => {
    const crew = await startDemoCrew({ serverUrl, clips, isOnLand, ...options });
    crewsByTripId.get(crew.tripId)?.stop();
    crewsByTripId.set(crew.tripId, crew);
  };

  const router = Router().put(`${DEMO_CREW_PATH}/:code`, async (request, response) => {
    try {
      await replaceCrew({ code: request.params.code, personas: PERSONAS, hasCues: true });
      response.sendStatus(204);
    } catch (error) {
      response.status(409).type("text").send(error.message);
    }
  });

  return {
    router,
    /** Resumes the members that an earlier process left in active trips, without their cues. */
    async start(url) {
      serverUrl = url;
      const codeLists = await Promise.all(PERSONAS.map(({ name }) => listTripCodes(url, name)));
      for (const code of new Set(codeLists.flat())) {
        const personas = PERSONAS.filter((_, index) => codeLists[index].includes(code));
        await replaceCrew({ code, personas, hasCues: false });
      }
    },
    close() {
      crewsByTripId.forEach((crew) => crew.stop());
      geodata.close();
    },
  };
};

export default createDemoService;
