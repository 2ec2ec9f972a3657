import { createPlaceholders } from "../db/placeholders.js";
import { transmissions } from "../db/schema.js";

/**
 * A transmission is stored when it ends, so a grant never waits for the disk and a crash leaves no
 * open transmission. Voice continues while the database fails.
 */
export const createTransmissionStore = ({ logger, database, queries }) => {
  const insertTransmission = database.orm
    .insert(transmissions)
    .values(createPlaceholders("id", "membershipId", "startedAt", "endedAt", "chunkSeq"))
    .prepare();

  const saveTransmission = (transmission) => {
    try {
      database.runUnsyncedTransaction(() => {
        const { changes } = queries.updateMembershipLastSpokeAt.run({
          id: transmission.membershipId,
          lastSpokeAt: transmission.endedAt,
        });
        // The membership is gone if account deletion ended the transmission.
        if (changes === 1) insertTransmission.run(transmission);
      });
    } catch (error) {
      logger.error({ error }, "Transmission write failed");
    }
  };

  return { saveTransmission };
};
