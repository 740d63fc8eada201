import { shortText } from "../_shared/body.ts";
import { runSql } from "../_shared/database.ts";
import { z } from "../_shared/deps.ts";
import { KEY_TYPES } from "../_shared/rules/vocabulary.ts";
import { serveHolder } from "../_shared/serveHolder.ts";
import { cleanKey } from "./cleanKey.ts";

const schema = z.object({ holderName: shortText, keyType: z.enum(KEY_TYPES), keyValue: shortText });

serveHolder(schema, (body, caller) =>
  runSql("holder_save_destination", {
    p_account_id: caller.account_id,
    p_holder_name: body.holderName,
    p_key_type: body.keyType,
    p_key_value: cleanKey(body.keyType, body.keyValue, caller.club.country),
  }),
);
