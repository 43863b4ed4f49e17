SELECT pg_catalog.set_config('search_path', '', false);
CREATE EXTENSION IF NOT EXISTS btree_gist WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS cube WITH SCHEMA public;
CREATE FUNCTION public.earth_position(lat double precision, lng double precision) RETURNS public.cube
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN public.cube(ARRAY[(((6371)::double precision * cosd(lat)) * cosd(lng)), (((6371)::double precision * cosd(lat)) * sind(lng)), ((6371)::double precision * sind(lat))]);
CREATE FUNCTION public.lower_anywhere(words text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN translate(lower(words), 'ÆØŒÐĐÞŁАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЄІЈЉЊЋЂЏҐΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩς'::text, 'æøœðđþłабвгдежзиклмнопрстуфхцчшщъыьэюяєіјљњћђџґαβγδεζηθικλμνξοπρστυφχψωσ'::text);
CREATE FUNCTION public.move_items() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  UPDATE items SET area = NEW.area WHERE "storeId" = NEW.id;
  RETURN NULL;
END $$;
CREATE FUNCTION public.place_item() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  NEW.area := (SELECT area FROM stores WHERE id = NEW."storeId");
  RETURN NEW;
END $$;
CREATE TABLE public.blocked_ranges (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "itemId" uuid NOT NULL,
    start date NOT NULL,
    "end" date NOT NULL,
    reason text NOT NULL,
    "orderId" uuid,
    provisional boolean DEFAULT false NOT NULL,
    CONSTRAINT blocked_ranges_check CHECK ((start <= "end")),
    CONSTRAINT blocked_ranges_check1 CHECK (((reason = 'owner'::text) = ("orderId" IS NULL))),
    CONSTRAINT blocked_ranges_reason_check CHECK ((reason = ANY (ARRAY['owner'::text, 'order'::text, 'trial'::text, 'turnaround'::text])))
);
CREATE TABLE public.community_totals (
    subject text NOT NULL,
    currency text NOT NULL,
    "completedRentals" integer NOT NULL,
    "savedCents" bigint NOT NULL
);
CREATE SEQUENCE public.conversation_activity
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE public.conversations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "customerId" uuid NOT NULL,
    "providerId" uuid NOT NULL,
    "storeId" uuid NOT NULL,
    "orderId" uuid,
    "lastSeq" integer DEFAULT 0 NOT NULL,
    "lastMessageAt" timestamp with time zone,
    activity bigint,
    "customerUnread" integer DEFAULT 0 NOT NULL,
    "providerUnread" integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.damage_reports (
    id uuid NOT NULL,
    "orderId" uuid NOT NULL,
    lost boolean NOT NULL,
    note text NOT NULL,
    photos text[] NOT NULL,
    "claimCents" bigint NOT NULL,
    "awardCents" bigint,
    answer jsonb,
    withdrawn boolean NOT NULL,
    status text NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    CONSTRAINT damage_reports_check CHECK (("awardCents" <= "claimCents")),
    CONSTRAINT damage_reports_status_check CHECK ((status = ANY (ARRAY['open'::text, 'resolved'::text])))
);
CREATE TABLE public.deadlines (
    kind text NOT NULL,
    "subjectId" uuid NOT NULL,
    "dueAt" timestamp with time zone NOT NULL,
    "leasedUntil" timestamp with time zone
);
CREATE TABLE public.idempotency_keys (
    "userId" uuid NOT NULL,
    key text NOT NULL,
    fingerprint text NOT NULL,
    answer jsonb,
    "startedAt" timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.items (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "storeId" uuid NOT NULL,
    title text NOT NULL,
    description text DEFAULT ''::text NOT NULL,
    photos text[] NOT NULL,
    "pendingPhotos" integer DEFAULT 0 NOT NULL,
    category text NOT NULL,
    brand text,
    model text,
    "brandKey" text COLLATE pg_catalog."C",
    "modelKey" text COLLATE pg_catalog."C",
    "conditionGrade" text,
    "weightLimitKg" double precision,
    "ageBand" text NOT NULL,
    "oldestAgeBand" text,
    tags text[] DEFAULT '{}'::text[] NOT NULL,
    currency text NOT NULL,
    "pricePerDayCents" integer NOT NULL,
    "pricePerWeekCents" integer,
    "pricePerMonthCents" integer,
    "minDays" integer DEFAULT 1 NOT NULL,
    "turnaroundDays" integer DEFAULT 0 NOT NULL,
    "depositCents" integer DEFAULT 0 NOT NULL,
    conditions text DEFAULT ''::text NOT NULL,
    "deliveryOffered" boolean DEFAULT false NOT NULL,
    "deliveryFeeCents" integer DEFAULT 0 NOT NULL,
    "salePriceCents" integer,
    "creditDays" integer DEFAULT 7 NOT NULL,
    "newPriceCents" integer,
    "expiresOn" date,
    "safetyConfirmed" boolean DEFAULT false NOT NULL,
    "noCrashConfirmed" boolean DEFAULT false NOT NULL,
    "dueBackOn" date,
    status text DEFAULT 'active'::text NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "searchText" text GENERATED ALWAYS AS (((' '::text || "left"(regexp_replace(replace(public.lower_anywhere(regexp_replace(NORMALIZE(((((title || ' '::text) || COALESCE(brand, ''::text)) || ' '::text) || COALESCE(model, ''::text)), NFKD), '[\u0300-\u036f\ufe0f''’]'::text, ''::text, 'g'::text)), 'ß'::text, 'ss'::text), '[-–—\s,.;:!?/()"“”]+'::text, ' '::text, 'g'::text), 400)) || ' '::text)) STORED,
    area integer NOT NULL,
    CONSTRAINT "items_deliveryFeeCents_check" CHECK (("deliveryFeeCents" >= 0)),
    CONSTRAINT "items_depositCents_check" CHECK (("depositCents" >= 0)),
    CONSTRAINT "items_minDays_check" CHECK (("minDays" >= 1)),
    CONSTRAINT "items_pricePerDayCents_check" CHECK (("pricePerDayCents" > 0)),
    CONSTRAINT "items_pricePerMonthCents_check" CHECK (("pricePerMonthCents" > 0)),
    CONSTRAINT "items_pricePerWeekCents_check" CHECK (("pricePerWeekCents" > 0)),
    CONSTRAINT "items_salePriceCents_check" CHECK (("salePriceCents" > 0)),
    CONSTRAINT items_status_check CHECK ((status = ANY (ARRAY['draft'::text, 'active'::text, 'paused'::text, 'sold'::text, 'deleted'::text]))),
    CONSTRAINT "items_turnaroundDays_check" CHECK ((("turnaroundDays" >= 0) AND ("turnaroundDays" <= 7)))
);
CREATE TABLE public.listeners (
    pid integer NOT NULL
);
CREATE TABLE public.media (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "ownerId" uuid NOT NULL,
    visibility text NOT NULL,
    "viewerIds" uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    CONSTRAINT media_visibility_check CHECK ((visibility = ANY (ARRAY['public'::text, 'private'::text])))
);
CREATE TABLE public.messages (
    "conversationId" uuid NOT NULL,
    seq integer NOT NULL,
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "senderId" uuid NOT NULL,
    "clientId" text NOT NULL,
    text text,
    "photoUrl" text,
    "createdAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.migrations (
    version bigint NOT NULL,
    name text,
    md5 text,
    run_at timestamp with time zone
);
CREATE TABLE public.notifications (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    "userId" uuid NOT NULL,
    kind text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    link jsonb,
    "readAt" timestamp with time zone,
    "createdAt" timestamp with time zone NOT NULL
);
ALTER TABLE public.notifications ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.notifications_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.order_events (
    seq bigint NOT NULL,
    "orderId" uuid NOT NULL,
    kind text NOT NULL,
    actor text NOT NULL,
    text text NOT NULL,
    note text,
    photos text[] NOT NULL,
    at timestamp with time zone NOT NULL
);
ALTER TABLE public.order_events ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.order_events_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.orders (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    "customerId" uuid NOT NULL,
    "providerId" uuid NOT NULL,
    "storeId" uuid NOT NULL,
    "paymentIntentId" uuid NOT NULL,
    status text NOT NULL,
    start date NOT NULL,
    "end" date NOT NULL,
    "itemIds" uuid[] NOT NULL,
    trial boolean NOT NULL,
    lines jsonb NOT NULL,
    "storeName" text NOT NULL,
    currency text NOT NULL,
    "timeZone" text NOT NULL,
    "handoverTime" text NOT NULL,
    "deliveryFeeCents" bigint NOT NULL,
    delivery jsonb,
    "pickupWindow" text NOT NULL,
    note text NOT NULL,
    "rentalCents" bigint NOT NULL,
    "deliveryCents" bigint NOT NULL,
    "serviceFeeCents" bigint NOT NULL,
    "totalCents" bigint NOT NULL,
    "depositCents" bigint NOT NULL,
    "earningsCents" bigint NOT NULL,
    "deliveryDiscountCents" bigint NOT NULL,
    money jsonb NOT NULL,
    pending jsonb,
    "retryAt" timestamp with time zone,
    change jsonb,
    problem jsonb,
    "returnReport" jsonb,
    rejection jsonb,
    "cancelledBy" text,
    offered boolean NOT NULL,
    "overdueWaived" boolean NOT NULL,
    "returnedOn" date,
    reminded jsonb NOT NULL,
    "requestIds" text[] NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL,
    "cancelBy" timestamp with time zone NOT NULL,
    "answeredAt" timestamp with time zone,
    "returnedAt" timestamp with time zone,
    "closedAt" timestamp with time zone,
    CONSTRAINT orders_check CHECK ((start <= "end")),
    CONSTRAINT orders_status_check CHECK ((status = ANY (ARRAY['requested'::text, 'accepted'::text, 'active'::text, 'returned'::text, 'completed'::text, 'rejected'::text, 'expired'::text, 'cancelled'::text])))
);
ALTER TABLE public.orders ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.orders_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.payment_intents (
    id uuid NOT NULL,
    "customerId" uuid NOT NULL,
    "quoteId" text NOT NULL,
    "amountCents" bigint NOT NULL,
    currency text NOT NULL,
    card text NOT NULL,
    authorisation jsonb,
    status text DEFAULT 'open'::text NOT NULL,
    CONSTRAINT payment_intents_status_check CHECK ((status = ANY (ARRAY['open'::text, 'used'::text, 'abandoned'::text, 'released'::text])))
);
CREATE TABLE public.push_tokens (
    "sessionId" uuid NOT NULL,
    token text NOT NULL,
    platform text NOT NULL
);
CREATE UNLOGGED TABLE public.rate_counts (
    key text NOT NULL,
    "endsAt" timestamp with time zone NOT NULL,
    hits integer NOT NULL
);
CREATE TABLE public.reviews (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    "orderId" uuid NOT NULL,
    "customerId" uuid,
    "storeId" uuid NOT NULL,
    stars integer NOT NULL,
    comment text DEFAULT ''::text NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    CONSTRAINT reviews_stars_check CHECK (((stars >= 1) AND (stars <= 5)))
);
ALTER TABLE public.reviews ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.reviews_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.sandbox_accounts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    key text NOT NULL,
    "linkToken" uuid DEFAULT gen_random_uuid() NOT NULL,
    "returnUrl" text,
    ready boolean DEFAULT false NOT NULL
);
CREATE TABLE public.sandbox_payments (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    key text NOT NULL,
    reference text NOT NULL,
    "customerId" text NOT NULL,
    card text NOT NULL,
    kind text NOT NULL,
    currency text NOT NULL,
    declined boolean NOT NULL,
    "heldCents" bigint NOT NULL,
    "chargedCents" bigint NOT NULL,
    "refundedCents" bigint DEFAULT 0 NOT NULL,
    "appliedKeys" text[] DEFAULT '{}'::text[] NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL,
    CONSTRAINT "sandbox_payments_heldCents_check" CHECK (("heldCents" >= 0))
);
CREATE TABLE public.sandbox_payouts (
    key text NOT NULL,
    reference text NOT NULL,
    "accountId" uuid NOT NULL,
    "amountCents" bigint NOT NULL,
    currency text NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "userId" uuid NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.stored_values (
    name text NOT NULL,
    value text NOT NULL
);
CREATE TABLE public.stores (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "ownerId" uuid NOT NULL,
    name text NOT NULL,
    bio text DEFAULT ''::text NOT NULL,
    "depositPolicy" text DEFAULT ''::text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    address text NOT NULL,
    "publicLat" double precision NOT NULL,
    "publicLng" double precision NOT NULL,
    city text NOT NULL,
    country text NOT NULL,
    currency text NOT NULL,
    "timeZone" text NOT NULL,
    "noticeDays" integer DEFAULT 0 NOT NULL,
    "handoverTime" text DEFAULT '09:00'::text NOT NULL,
    "deliveryRadiusKm" integer DEFAULT 10 NOT NULL,
    away jsonb DEFAULT '[]'::jsonb NOT NULL,
    "payoutAccountId" text,
    status text DEFAULT 'draft'::text NOT NULL,
    "ratingAvg" double precision DEFAULT 0 NOT NULL,
    "ratingCount" integer DEFAULT 0 NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "earthPosition" public.cube GENERATED ALWAYS AS (public.earth_position("publicLat", "publicLng")) STORED,
    area integer GENERATED ALWAYS AS (((round(("publicLat" * (10)::double precision)) * (10000)::double precision) + round(("publicLng" * (10)::double precision)))) STORED NOT NULL,
    CONSTRAINT stores_status_check CHECK ((status = ANY (ARRAY['draft'::text, 'active'::text, 'paused'::text, 'deleted'::text])))
);
CREATE TABLE public.trial_candidates (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    "trialId" uuid NOT NULL,
    "orderId" uuid NOT NULL,
    "itemId" uuid NOT NULL,
    decision text,
    "askedForEnd" date
);
ALTER TABLE public.trial_candidates ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.trial_candidates_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.trial_entries (
    "candidateId" uuid NOT NULL,
    id uuid NOT NULL,
    seq bigint NOT NULL,
    "criterionId" uuid,
    score integer,
    note text NOT NULL,
    photos text[] NOT NULL,
    "writtenAt" timestamp with time zone NOT NULL,
    CONSTRAINT trial_entries_score_check CHECK (((score >= 1) AND (score <= 5)))
);
ALTER TABLE public.trial_entries ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.trial_entries_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.trials (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    "customerId" uuid NOT NULL,
    category text NOT NULL,
    question text NOT NULL,
    criteria jsonb NOT NULL,
    outcome text,
    "createdAt" timestamp with time zone NOT NULL
);
ALTER TABLE public.trials ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.trials_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "googleSub" text,
    "sandboxName" text,
    "displayName" text NOT NULL,
    "photoUrl" text,
    city text DEFAULT ''::text NOT NULL,
    home jsonb,
    "pushEnabled" boolean DEFAULT true NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "deletedAt" timestamp with time zone
);
CREATE TABLE public.verdicts (
    "brandKey" text NOT NULL,
    "modelKey" text NOT NULL,
    "customerId" uuid NOT NULL,
    "wouldBuy" boolean NOT NULL,
    "ageBand" text NOT NULL,
    "sharedAt" timestamp with time zone NOT NULL
);
INSERT INTO public.blocked_ranges VALUES ('5d49a008-5434-4ce5-b760-3a0c7cdb2410', '01a2e9fd-2af6-7262-a006-050efe8f4e4f', '2027-01-11', '2027-01-13', 'order', '01a2e9fd-2b0c-7599-8f8a-6977e3a05562', false);
INSERT INTO public.blocked_ranges VALUES ('ed6335c1-daca-480e-bc46-1d6facf2c5fc', '01a2e9fd-2b29-702e-a84e-5c34681b2fb4', '2027-01-06', '2027-01-08', 'order', '01a2e9fd-2b3d-71e8-9231-84ad0444afa9', false);
INSERT INTO public.blocked_ranges VALUES ('5041942f-a5ba-43a3-ad8f-60affad74b1a', '01a2e9fd-2ad0-77ef-a1b4-713d2ac85145', '2027-02-15', '2027-02-17', 'owner', NULL, false);
INSERT INTO public.community_totals VALUES ('1a880408-02fc-4b24-8299-5adc53c4a2ee', 'EUR', 1, 21440);
INSERT INTO public.community_totals VALUES ('DE/Berlin', 'EUR', 1, 21440);
INSERT INTO public.conversations VALUES ('960458c9-0e17-4456-9b18-eb2b5faccddf', '1a880408-02fc-4b24-8299-5adc53c4a2ee', '169f216e-cf58-4ee3-887a-81b82ff181ba', '01a2e9fd-2810-7248-acee-7ac6e6817b74', '01a2e9fd-2a0e-719a-a85c-edb882a5d2c7', 2, '2027-01-06 08:53:31.847+00', 2, 0, 2);
INSERT INTO public.damage_reports VALUES ('01a2e9fd-2bae-71e9-9944-9d4909f364c8', '01a2e9fd-2b78-74d3-a53d-bf24cb14ec48', false, 'A torn seam.', '{}', 500, NULL, NULL, false, 'open', '2027-01-06 08:53:31.847+00');
INSERT INTO public.deadlines VALUES ('trial_decision', '01a2e9fd-2a0e-719a-a85c-edb882a5d2c7', '2027-01-11 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2e9fd-2ae9-76ac-b7cc-ad883123c7a2', '2027-01-07 05:53:31.847+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2e9fd-2b0c-7599-8f8a-6977e3a05562', '2027-01-10 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2e9fd-2b3d-71e8-9231-84ad0444afa9', '2027-01-07 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2e9fd-2b78-74d3-a53d-bf24cb14ec48', '2027-01-12 08:53:31.847+00', NULL);
INSERT INTO public.idempotency_keys VALUES ('1a880408-02fc-4b24-8299-5adc53c4a2ee', 'sample', '1e384f55d9b7c781665f377632b34a5234bc783a4edfc91071e93d043e47780e', '{"body": {"id": "7f68fbf1-dd8c-50bc-a6e3-054e9fa0cd7f", "stars": 4, "comment": "Schön 🧸", "orderId": "01a2e9fd-2a0e-719a-a85c-edb882a5d2c7", "storeId": "01a2e9fd-2810-7248-acee-7ac6e6817b74", "createdAt": "2027-01-06T08:53:31.847Z", "customerId": "1a880408-02fc-4b24-8299-5adc53c4a2ee"}}', '2027-01-06 07:53:32.606292+00');
INSERT INTO public.items VALUES ('01a2e9fd-29d7-76a8-8732-ab843733b942', '01a2e9fd-2810-7248-acee-7ac6e6817b74', 'City stroller', 'Folds into its own bag.', '{/media/06d97257-fa84-4922-be55-9d6842cd262e}', 0, 'stroller', 'Sample', 'One', 'sample', 'one', NULL, NULL, '0-6m', NULL, '{mobility}', 'EUR', 800, NULL, NULL, 1, 0, 5000, 'Please wash the sheet.', false, 0, 30000, 7, 52000, NULL, true, false, NULL, 'sold', '2027-01-06 08:53:31.847+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2e9fd-2ad0-77ef-a1b4-713d2ac85145', '01a2e9fd-2810-7248-acee-7ac6e6817b74', 'Travel cot', 'Folds into its own bag.', '{/media/06d97257-fa84-4922-be55-9d6842cd262e}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 08:53:31.847+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2e9fd-2af6-7262-a006-050efe8f4e4f', '01a2e9fd-2810-7248-acee-7ac6e6817b74', 'Travel cot', 'Folds into its own bag.', '{/media/06d97257-fa84-4922-be55-9d6842cd262e}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 08:53:31.847+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2e9fd-2b29-702e-a84e-5c34681b2fb4', '01a2e9fd-2810-7248-acee-7ac6e6817b74', 'Travel cot', 'Folds into its own bag.', '{/media/06d97257-fa84-4922-be55-9d6842cd262e}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, '2027-01-08', 'active', '2027-01-06 08:53:31.847+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2e9fd-2b61-761f-902f-42b18bdf8cf2', '01a2e9fd-2810-7248-acee-7ac6e6817b74', 'Travel cot', 'Folds into its own bag.', '{/media/06d97257-fa84-4922-be55-9d6842cd262e}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 08:53:31.847+00', DEFAULT, 5250134);
INSERT INTO public.listeners VALUES (19330);
INSERT INTO public.media VALUES ('06d97257-fa84-4922-be55-9d6842cd262e', '169f216e-cf58-4ee3-887a-81b82ff181ba', 'public', '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.media VALUES ('88f52050-d041-435a-8ffb-90082d3c6627', '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'private', '{169f216e-cf58-4ee3-887a-81b82ff181ba}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.messages VALUES ('960458c9-0e17-4456-9b18-eb2b5faccddf', 1, '03119a05-5804-4885-bbbb-e77d956d3082', '1a880408-02fc-4b24-8299-5adc53c4a2ee', '8b3774f8-8547-4f3f-9323-8c1ccb5be74d', 'Two lines
and a '' quote', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.messages VALUES ('960458c9-0e17-4456-9b18-eb2b5faccddf', 2, 'f6586aa5-1f3a-40d0-91ba-1603dd57ae2f', '1a880408-02fc-4b24-8299-5adc53c4a2ee', '01454b74-d137-4b9d-9d59-5a0d9cd650a9', NULL, '/media/88f52050-d041-435a-8ffb-90082d3c6627', '2027-01-06 08:53:31.847+00');
INSERT INTO public.migrations VALUES (0, NULL, NULL, NULL);
INSERT INTO public.migrations VALUES (1, 'common', '0e64bc02e092a9f545781141855336e3', '2027-01-06 07:53:31.42+00');
INSERT INTO public.migrations VALUES (2, 'users', '5ebc8a94f26e79337e0bc76cab53a9f6', '2027-01-06 07:53:31.424+00');
INSERT INTO public.migrations VALUES (3, 'auth-media', '57458bfebdac2dca2fd80afbcfa2236f', '2027-01-06 07:53:31.43+00');
INSERT INTO public.migrations VALUES (4, 'notifications', '4c7c14c3f4979832d19b8cf2583921bc', '2027-01-06 07:53:31.438+00');
INSERT INTO public.migrations VALUES (5, 'stores', 'ba2bb0a2e6bb0651378eceae4289b1ee', '2027-01-06 07:53:31.443+00');
INSERT INTO public.migrations VALUES (6, 'items', 'c1851ffa3e794bb585e9f0593e903fab', '2027-01-06 07:53:31.448+00');
INSERT INTO public.migrations VALUES (7, 'availability', '914457dbc88bae6fd04ca7646ac08f60', '2027-01-06 07:53:31.454+00');
INSERT INTO public.migrations VALUES (8, 'search', '001c24923b9bd5d226f1bb9a2cff8d6f', '2027-01-06 07:53:31.462+00');
INSERT INTO public.migrations VALUES (9, 'payments', '8a8ac3b334a925ca45576233e9c34617', '2027-01-06 07:53:31.465+00');
INSERT INTO public.migrations VALUES (10, 'orders', '9387c18663c47623025c99a2c20cf078', '2027-01-06 07:53:31.477+00');
INSERT INTO public.migrations VALUES (11, 'trials', '931e93e1f8a59dd6dbbf7b01c744710c', '2027-01-06 07:53:31.491+00');
INSERT INTO public.migrations VALUES (12, 'reviews', 'd5694e5314b8e38fd7b70bee31f0c3b4', '2027-01-06 07:53:31.499+00');
INSERT INTO public.migrations VALUES (13, 'chat', 'e42ed29faafa46a9bdc8cb7a618458b7', '2027-01-06 07:53:31.508+00');
INSERT INTO public.migrations VALUES (14, 'sandbox', 'a3e0fe9e0c6edf298819d26e7102769e', '2027-01-06 07:53:31.518+00');
INSERT INTO public.migrations VALUES (15, 'listeners', 'fa8b7638bf764c71a1d2152fa4c051ea', '2027-01-06 07:53:31.52+00');
INSERT INTO public.migrations VALUES (16, 'orders-by-due-day', 'cc506fe3a6e67c648f6fc88afaca6736', '2027-01-06 07:53:31.523+00');
INSERT INTO public.migrations VALUES (17, 'search-areas', '3d16ed6d82031e9c374027ee3775fb69', '2027-01-06 07:53:31.531+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2a16-774b-9502-0cb2a3a97efc', 1, '169f216e-cf58-4ee3-887a-81b82ff181ba', 'order_request', 'New trial request', 'City stroller, 6 Jan – 12 Jan. You would earn €56.00.', '{"id": "01a2e9fd-2a0e-719a-a85c-edb882a5d2c7", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2a52-76e9-aedb-c089b3895fda', 2, '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'order_accept', 'Request accepted', 'City stroller, 6 Jan – 12 Jan. The provider accepted the request, and €61.60 was charged.', '{"id": "01a2e9fd-2a0e-719a-a85c-edb882a5d2c7", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2a66-77f8-b4ad-3ac066febd65', 3, '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'order_handover', 'Gear handed over', 'City stroller, 6 Jan – 12 Jan. The provider handed the gear over.', '{"id": "01a2e9fd-2a0e-719a-a85c-edb882a5d2c7", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2a99-71da-a632-b7c5e1ca62c4', 4, '169f216e-cf58-4ee3-887a-81b82ff181ba', 'order_keep', 'Sold', 'City stroller, 6 Jan – 12 Jan. The family kept City stroller for €244.00, after €56.00 of rent counted toward it.', '{"id": "01a2e9fd-2a0e-719a-a85c-edb882a5d2c7", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2ac8-71ab-9b8a-2d3ca0d97247', 5, '169f216e-cf58-4ee3-887a-81b82ff181ba', 'review', 'A new review', 'A family gave City stroller 4 of 5 stars.', '{"id": "01a2e9fd-2a0e-719a-a85c-edb882a5d2c7", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2aea-757e-b659-43a543088a64', 6, '169f216e-cf58-4ee3-887a-81b82ff181ba', 'order_request', 'New request', 'Travel cot, 11 Jan – 13 Jan. You would earn €15.00.', '{"id": "01a2e9fd-2ae9-76ac-b7cc-ad883123c7a2", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2b0c-7599-8f8a-6c9687d7f7cb', 7, '169f216e-cf58-4ee3-887a-81b82ff181ba', 'order_request', 'New request', 'Travel cot, 11 Jan – 13 Jan. You would earn €15.00.', '{"id": "01a2e9fd-2b0c-7599-8f8a-6977e3a05562", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2b1f-77fd-91ab-02fb295694b7', 8, '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'order_accept', 'Request accepted', 'Travel cot, 11 Jan – 13 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2e9fd-2b0c-7599-8f8a-6977e3a05562", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2b3d-71e8-9231-89b65fbfdd0d', 9, '169f216e-cf58-4ee3-887a-81b82ff181ba', 'order_request', 'New request', 'Travel cot, 6 Jan – 8 Jan. You would earn €15.00.', '{"id": "01a2e9fd-2b3d-71e8-9231-84ad0444afa9", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2b4d-710c-9a1a-fcbdfac18b11', 10, '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'order_accept', 'Request accepted', 'Travel cot, 6 Jan – 8 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2e9fd-2b3d-71e8-9231-84ad0444afa9", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2b58-72fa-b7ef-fcf9c7e93380', 11, '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'order_handover', 'Gear handed over', 'Travel cot, 6 Jan – 8 Jan. The provider handed the gear over.', '{"id": "01a2e9fd-2b3d-71e8-9231-84ad0444afa9", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2b78-74d3-a53d-c3ee1b0640de', 12, '169f216e-cf58-4ee3-887a-81b82ff181ba', 'order_request', 'New request', 'Travel cot, 6 Jan – 8 Jan. You would earn €15.00.', '{"id": "01a2e9fd-2b78-74d3-a53d-bf24cb14ec48", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2b8c-73a1-a126-af013979e2ce', 13, '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'order_accept', 'Request accepted', 'Travel cot, 6 Jan – 8 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2e9fd-2b78-74d3-a53d-bf24cb14ec48", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2b97-75db-91e3-b9206135b338', 14, '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'order_handover', 'Gear handed over', 'Travel cot, 6 Jan – 8 Jan. The provider handed the gear over.', '{"id": "01a2e9fd-2b78-74d3-a53d-bf24cb14ec48", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2ba6-759a-8d19-190ce903e4d1', 15, '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'order_return', 'Gear returned', 'Travel cot, 6 Jan – 8 Jan. The provider has the gear back.', '{"id": "01a2e9fd-2b78-74d3-a53d-bf24cb14ec48", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2bb0-7478-85a0-f11c792732b3', 16, '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'order_damage', 'Damage reported', 'Travel cot, 6 Jan – 8 Jan. The provider reported damage and claims €5.00 of the deposit. Support will decide.', '{"id": "01a2e9fd-2b78-74d3-a53d-bf24cb14ec48", "type": "order"}', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (1, '01a2e9fd-2a0e-719a-a85c-edb882a5d2c7', 'request', 'customer', 'The family sent the request, and €61.60 was authorised.', NULL, '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (2, '01a2e9fd-2a0e-719a-a85c-edb882a5d2c7', 'accept', 'provider', 'The provider accepted the request, and €61.60 was charged.', NULL, '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (3, '01a2e9fd-2a0e-719a-a85c-edb882a5d2c7', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (4, '01a2e9fd-2a0e-719a-a85c-edb882a5d2c7', 'keep', 'customer', 'The family kept City stroller for €244.00, after €56.00 of rent counted toward it.', NULL, '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (5, '01a2e9fd-2ae9-76ac-b7cc-ad883123c7a2', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (6, '01a2e9fd-2b0c-7599-8f8a-6977e3a05562', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (7, '01a2e9fd-2b0c-7599-8f8a-6977e3a05562', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (8, '01a2e9fd-2b3d-71e8-9231-84ad0444afa9', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (9, '01a2e9fd-2b3d-71e8-9231-84ad0444afa9', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (10, '01a2e9fd-2b3d-71e8-9231-84ad0444afa9', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (11, '01a2e9fd-2b78-74d3-a53d-bf24cb14ec48', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (12, '01a2e9fd-2b78-74d3-a53d-bf24cb14ec48', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (13, '01a2e9fd-2b78-74d3-a53d-bf24cb14ec48', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (14, '01a2e9fd-2b78-74d3-a53d-bf24cb14ec48', 'return', 'provider', 'The provider has the gear back.', NULL, '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (15, '01a2e9fd-2b78-74d3-a53d-bf24cb14ec48', 'damage', 'provider', 'The provider reported damage and claims €5.00 of the deposit. Support will decide.', 'A torn seam.', '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2a0e-719a-a85c-edb882a5d2c7', 1, '1a880408-02fc-4b24-8299-5adc53c4a2ee', '169f216e-cf58-4ee3-887a-81b82ff181ba', '01a2e9fd-2810-7248-acee-7ac6e6817b74', '01a2e9fd-29f6-728a-ad2f-e892efc5dc46', 'completed', '2027-01-06', '2027-01-12', '{01a2e9fd-29d7-76a8-8732-ab843733b942}', true, '[{"kept": {"at": "2027-01-06T08:53:31.847Z", "keepCents": 24400, "chargeCents": 24400, "creditCents": 5600, "refundCents": 0, "depositCents": 5000, "overdueCents": 0, "salePriceCents": 30000, "overdueRentCents": 0, "retainedRentCents": 5600}, "brand": "Sample", "model": "One", "title": "City stroller", "itemId": "01a2e9fd-29d7-76a8-8732-ab843733b942", "passed": false, "minDays": 1, "category": "stroller", "photoUrl": "/media/06d97257-fa84-4922-be55-9d6842cd262e", "reserved": false, "rentCents": 5600, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 5000, "overdueCents": 0, "discountCents": 0, "newPriceCents": 52000, "salePriceCents": 30000, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 800, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 5600, 0, 560, 6160, 0, 30000, 0, '{"card": "card_ok", "hold": null, "charges": [{"id": "30d9810e-2b9f-40a9-8e48-5f405e4d7448", "cents": 6160, "refundedCents": 0}, {"id": "abb38b74-560b-4a29-abc3-269a7e3918a3", "cents": 24400, "refundedCents": 0}], "owedSteps": [], "stepCount": 5, "cardNeeded": false, "paidOutCents": 30000, "authorisation": null, "depositReleased": false, "payoutAccountId": "315b2ce1-fd0e-4d14-b4c6-13d219c3c2e8"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2e9fd-2a3b-7006-a3dd-a4f9053498d0,01a2e9fd-2a61-70cf-86de-ffbaa7c5a41d,01a2e9fd-2a8c-728c-ae61-cf13548bb931}', '2027-01-06 08:53:31.847+00', '2027-01-06 08:53:31.847+00', '2027-01-06 10:53:31.847+00', '2027-01-04 08:00:00+00', '2027-01-06 08:53:31.847+00', NULL, '2027-01-06 08:53:31.847+00');
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2ae9-76ac-b7cc-ad883123c7a2', 2, '1a880408-02fc-4b24-8299-5adc53c4a2ee', '169f216e-cf58-4ee3-887a-81b82ff181ba', '01a2e9fd-2810-7248-acee-7ac6e6817b74', '01a2e9fd-2add-7087-87a5-290a62e14814', 'requested', '2027-01-11', '2027-01-13', '{01a2e9fd-2ad0-77ef-a1b4-713d2ac85145}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2e9fd-2ad0-77ef-a1b4-713d2ac85145", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/06d97257-fa84-4922-be55-9d6842cd262e", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": null, "charges": [], "owedSteps": [], "stepCount": 0, "cardNeeded": false, "paidOutCents": 0, "authorisation": {"id": "c16cbda9-10eb-4ae6-b555-10e5d2057657", "cents": 1650}, "depositReleased": false, "payoutAccountId": "315b2ce1-fd0e-4d14-b4c6-13d219c3c2e8"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{}', '2027-01-06 08:53:31.847+00', '2027-01-06 08:53:31.847+00', '2027-01-07 08:53:31.847+00', '2027-01-09 08:00:00+00', NULL, NULL, NULL);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2b0c-7599-8f8a-6977e3a05562', 3, '1a880408-02fc-4b24-8299-5adc53c4a2ee', '169f216e-cf58-4ee3-887a-81b82ff181ba', '01a2e9fd-2810-7248-acee-7ac6e6817b74', '01a2e9fd-2b00-712e-a2c7-242ec9d37a53', 'accepted', '2027-01-11', '2027-01-13', '{01a2e9fd-2af6-7262-a006-050efe8f4e4f}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2e9fd-2af6-7262-a006-050efe8f4e4f", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/06d97257-fa84-4922-be55-9d6842cd262e", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "20077f28-8a9d-4b65-abac-e09d4214c1f7", "cents": 2000, "expiresAt": "2027-01-13T08:53:31.847Z"}, "charges": [{"id": "91124c5a-25b2-4b65-b378-c40a8431830f", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "315b2ce1-fd0e-4d14-b4c6-13d219c3c2e8"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2e9fd-2b14-73fa-8345-1c8fb225610b}', '2027-01-06 08:53:31.847+00', '2027-01-06 08:53:31.847+00', '2027-01-07 08:53:31.847+00', '2027-01-09 08:00:00+00', '2027-01-06 08:53:31.847+00', NULL, NULL);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2b3d-71e8-9231-84ad0444afa9', 4, '1a880408-02fc-4b24-8299-5adc53c4a2ee', '169f216e-cf58-4ee3-887a-81b82ff181ba', '01a2e9fd-2810-7248-acee-7ac6e6817b74', '01a2e9fd-2b32-776f-abc0-2c5b5628f2ba', 'active', '2027-01-06', '2027-01-08', '{01a2e9fd-2b29-702e-a84e-5c34681b2fb4}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2e9fd-2b29-702e-a84e-5c34681b2fb4", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/06d97257-fa84-4922-be55-9d6842cd262e", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "6b324cdd-1e31-4646-963e-ddc510d27865", "cents": 2000, "expiresAt": "2027-01-13T08:53:31.847Z"}, "charges": [{"id": "df4ba07e-6a72-494d-ab0a-9385154b5f59", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "315b2ce1-fd0e-4d14-b4c6-13d219c3c2e8"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2e9fd-2b44-716c-ad43-43ed15d47ac1,01a2e9fd-2b55-70bf-8a7a-93200f3c2a6b}', '2027-01-06 08:53:31.847+00', '2027-01-06 08:53:31.847+00', '2027-01-06 10:53:31.847+00', '2027-01-04 08:00:00+00', '2027-01-06 08:53:31.847+00', NULL, NULL);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9fd-2b78-74d3-a53d-bf24cb14ec48', 5, '1a880408-02fc-4b24-8299-5adc53c4a2ee', '169f216e-cf58-4ee3-887a-81b82ff181ba', '01a2e9fd-2810-7248-acee-7ac6e6817b74', '01a2e9fd-2b6c-71be-a9f3-e374eec0b587', 'returned', '2027-01-06', '2027-01-08', '{01a2e9fd-2b61-761f-902f-42b18bdf8cf2}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2e9fd-2b61-761f-902f-42b18bdf8cf2", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/06d97257-fa84-4922-be55-9d6842cd262e", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "80fca124-af7d-4d08-9493-7fecc3cbf648", "cents": 2000, "expiresAt": "2027-01-13T08:53:31.847Z"}, "charges": [{"id": "31166e60-33c9-4fcb-9ad7-e8a60747206c", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "315b2ce1-fd0e-4d14-b4c6-13d219c3c2e8"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, '2027-01-06', '{}', '{01a2e9fd-2b82-7348-8f50-6d72816eaa13,01a2e9fd-2b95-706c-ae9c-9de2c4f80bfc,01a2e9fd-2ba4-707b-94ff-f6629ea62841,01a2e9fd-2bae-71e9-9944-9d4909f364c8}', '2027-01-06 08:53:31.847+00', '2027-01-06 08:53:31.847+00', '2027-01-06 10:53:31.847+00', '2027-01-04 08:00:00+00', '2027-01-06 08:53:31.847+00', '2027-01-06 08:53:31.847+00', NULL);
INSERT INTO public.payment_intents VALUES ('01a2e9fd-29f6-728a-ad2f-e892efc5dc46', '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'cbdb581b-688c-55fb-8a61-fa5b53dbec7e', 6160, 'EUR', 'card_ok', '{"id": "30d9810e-2b9f-40a9-8e48-5f405e4d7448", "expiresAt": "2027-01-13T08:53:31.847Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2e9fd-2add-7087-87a5-290a62e14814', '1a880408-02fc-4b24-8299-5adc53c4a2ee', '5697590d-8a79-5390-bdde-3e7bffb279a1', 1650, 'EUR', 'card_ok', '{"id": "c16cbda9-10eb-4ae6-b555-10e5d2057657", "expiresAt": "2027-01-13T08:53:31.847Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2e9fd-2b00-712e-a2c7-242ec9d37a53', '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'ab75fe99-a6e6-5082-b390-957c64ca384d', 1650, 'EUR', 'card_ok', '{"id": "91124c5a-25b2-4b65-b378-c40a8431830f", "expiresAt": "2027-01-13T08:53:31.847Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2e9fd-2b32-776f-abc0-2c5b5628f2ba', '1a880408-02fc-4b24-8299-5adc53c4a2ee', '91be7945-85a7-553f-bf8d-b46deccea07a', 1650, 'EUR', 'card_ok', '{"id": "df4ba07e-6a72-494d-ab0a-9385154b5f59", "expiresAt": "2027-01-13T08:53:31.847Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2e9fd-2b6c-71be-a9f3-e374eec0b587', '1a880408-02fc-4b24-8299-5adc53c4a2ee', '294aca63-4cd0-5d19-a343-5667f4e941d9', 1650, 'EUR', 'card_ok', '{"id": "31166e60-33c9-4fcb-9ad7-e8a60747206c", "expiresAt": "2027-01-13T08:53:31.847Z"}', 'used');
INSERT INTO public.push_tokens VALUES ('50c90cef-a1d9-467b-ad95-417ece8c5e36', 'sample', 'ios');
INSERT INTO public.rate_counts VALUES ('uploads 169f216e-cf58-4ee3-887a-81b82ff181ba', '2027-01-06 07:54:32.117+00', 1);
INSERT INTO public.rate_counts VALUES ('cards 1a880408-02fc-4b24-8299-5adc53c4a2ee', '2027-01-06 07:54:32.404+00', 5);
INSERT INTO public.rate_counts VALUES ('general 127.0.0.1', '2027-01-06 07:54:32.828+00', 1);
INSERT INTO public.rate_counts VALUES ('general 169f216e-cf58-4ee3-887a-81b82ff181ba', '2027-01-06 07:54:32.828+00', 15);
INSERT INTO public.rate_counts VALUES ('general 1a880408-02fc-4b24-8299-5adc53c4a2ee', '2027-01-06 07:54:32.828+00', 11);
INSERT INTO public.rate_counts VALUES ('general 60765337-e7c3-46c8-9bb2-4789641cb965', '2027-01-06 07:54:32.828+00', 1);
INSERT INTO public.rate_counts VALUES ('uploads 1a880408-02fc-4b24-8299-5adc53c4a2ee', '2027-01-06 07:54:32.892+00', 1);
INSERT INTO public.rate_counts VALUES ('sign-in 127.0.0.1', '2027-01-06 07:54:31.872+00', 5);
INSERT INTO public.reviews OVERRIDING SYSTEM VALUE VALUES ('7f68fbf1-dd8c-50bc-a6e3-054e9fa0cd7f', 1, '01a2e9fd-2a0e-719a-a85c-edb882a5d2c7', '1a880408-02fc-4b24-8299-5adc53c4a2ee', '01a2e9fd-2810-7248-acee-7ac6e6817b74', 4, 'Schön 🧸', '2027-01-06 08:53:31.847+00');
INSERT INTO public.sandbox_accounts VALUES ('315b2ce1-fd0e-4d14-b4c6-13d219c3c2e8', '01a2e9fd-2810-7248-acee-7ac6e6817b74:EUR', 'c4965eaf-7518-42f8-b32d-fbe5df6f8b8c', 'http://127.0.0.1:43079/stores/01a2e9fd-2810-7248-acee-7ac6e6817b74/payout-return', true);
INSERT INTO public.sandbox_payments VALUES ('30d9810e-2b9f-40a9-8e48-5f405e4d7448', '01a2e9fd-29f6-728a-ad2f-e892efc5dc46:authorise', '01a2e9fd-29f6-728a-ad2f-e892efc5dc46', '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'card_ok', 'authorise', 'EUR', false, 0, 6160, 0, '{01a2e9fd-2a0e-719a-a85c-edb882a5d2c7:2}', '2027-01-13 08:53:31.847+00');
INSERT INTO public.sandbox_payments VALUES ('abb38b74-560b-4a29-abc3-269a7e3918a3', '01a2e9fd-2a0e-719a-a85c-edb882a5d2c7:3', '01a2e9fd-29f6-728a-ad2f-e892efc5dc46', '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'card_ok', 'charge', 'EUR', false, 0, 24400, 0, '{}', '2027-01-13 08:53:31.847+00');
INSERT INTO public.sandbox_payments VALUES ('ae50269c-cfaf-4cc0-b0ff-5feb2689f04a', '01a2e9fd-2a0e-719a-a85c-edb882a5d2c7:1', '01a2e9fd-29f6-728a-ad2f-e892efc5dc46', '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'card_ok', 'hold', 'EUR', false, 0, 0, 0, '{01a2e9fd-2a0e-719a-a85c-edb882a5d2c7:4}', '2027-01-13 08:53:31.847+00');
INSERT INTO public.sandbox_payments VALUES ('c16cbda9-10eb-4ae6-b555-10e5d2057657', '01a2e9fd-2add-7087-87a5-290a62e14814:authorise', '01a2e9fd-2add-7087-87a5-290a62e14814', '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'card_ok', 'authorise', 'EUR', false, 1650, 0, 0, '{}', '2027-01-13 08:53:31.847+00');
INSERT INTO public.sandbox_payments VALUES ('20077f28-8a9d-4b65-abac-e09d4214c1f7', '01a2e9fd-2b0c-7599-8f8a-6977e3a05562:1', '01a2e9fd-2b00-712e-a2c7-242ec9d37a53', '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 08:53:31.847+00');
INSERT INTO public.sandbox_payments VALUES ('91124c5a-25b2-4b65-b378-c40a8431830f', '01a2e9fd-2b00-712e-a2c7-242ec9d37a53:authorise', '01a2e9fd-2b00-712e-a2c7-242ec9d37a53', '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2e9fd-2b0c-7599-8f8a-6977e3a05562:2}', '2027-01-13 08:53:31.847+00');
INSERT INTO public.sandbox_payments VALUES ('6b324cdd-1e31-4646-963e-ddc510d27865', '01a2e9fd-2b3d-71e8-9231-84ad0444afa9:1', '01a2e9fd-2b32-776f-abc0-2c5b5628f2ba', '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 08:53:31.847+00');
INSERT INTO public.sandbox_payments VALUES ('df4ba07e-6a72-494d-ab0a-9385154b5f59', '01a2e9fd-2b32-776f-abc0-2c5b5628f2ba:authorise', '01a2e9fd-2b32-776f-abc0-2c5b5628f2ba', '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2e9fd-2b3d-71e8-9231-84ad0444afa9:2}', '2027-01-13 08:53:31.847+00');
INSERT INTO public.sandbox_payments VALUES ('80fca124-af7d-4d08-9493-7fecc3cbf648', '01a2e9fd-2b78-74d3-a53d-bf24cb14ec48:1', '01a2e9fd-2b6c-71be-a9f3-e374eec0b587', '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 08:53:31.847+00');
INSERT INTO public.sandbox_payments VALUES ('31166e60-33c9-4fcb-9ad7-e8a60747206c', '01a2e9fd-2b6c-71be-a9f3-e374eec0b587:authorise', '01a2e9fd-2b6c-71be-a9f3-e374eec0b587', '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2e9fd-2b78-74d3-a53d-bf24cb14ec48:2}', '2027-01-13 08:53:31.847+00');
INSERT INTO public.sandbox_payouts VALUES ('01a2e9fd-2a0e-719a-a85c-edb882a5d2c7:5', '01a2e9fd-29f6-728a-ad2f-e892efc5dc46', '315b2ce1-fd0e-4d14-b4c6-13d219c3c2e8', 30000, 'EUR');
INSERT INTO public.sessions VALUES ('59ebeaa4-f802-4864-94cf-f78000492999', '60765337-e7c3-46c8-9bb2-4789641cb965', '2027-04-06 07:53:31.884+00');
INSERT INTO public.sessions VALUES ('56f57a76-8bfa-4ed0-98bf-cbdfbe7d7ded', '169f216e-cf58-4ee3-887a-81b82ff181ba', '2027-04-06 07:53:31.912+00');
INSERT INTO public.sessions VALUES ('50c90cef-a1d9-467b-ad95-417ece8c5e36', '1a880408-02fc-4b24-8299-5adc53c4a2ee', '2027-04-06 07:53:32.093+00');
INSERT INTO public.sessions VALUES ('4728837c-c668-4a4c-a26e-382184b7ba34', '169f216e-cf58-4ee3-887a-81b82ff181ba', '2027-04-06 07:53:32.949+00');
INSERT INTO public.sessions VALUES ('ee9d0445-ce00-4668-9596-761297ce16fb', '1a880408-02fc-4b24-8299-5adc53c4a2ee', '2027-04-06 07:53:33.043+00');
INSERT INTO public.stored_values VALUES ('mode', 'sandbox');
INSERT INTO public.stored_values VALUES ('sandbox-clock', '2027-01-06T08:53:31.847Z');
INSERT INTO public.stores VALUES ('01a2e9fd-2810-7248-acee-7ac6e6817b74', '169f216e-cf58-4ee3-887a-81b82ff181ba', 'Little Lenders', 'Gear that our twins have outgrown.', '', 52.52, 13.405, 'Example Street 1', 52.5195, 13.40784, 'Berlin', 'DE', 'EUR', 'Europe/Berlin', 0, '09:00', 10, '[]', '315b2ce1-fd0e-4d14-b4c6-13d219c3c2e8', 'active', 4, 1, '2027-01-06 08:53:31.847+00', DEFAULT, DEFAULT);
INSERT INTO public.trial_candidates OVERRIDING SYSTEM VALUE VALUES ('9308216e-0682-453e-92bc-7de6199ebeb8', 1, '3e85cdc5-fb19-4d71-8bf5-4b9053da399d', '01a2e9fd-2a0e-719a-a85c-edb882a5d2c7', '01a2e9fd-29d7-76a8-8732-ab843733b942', 'keep', NULL);
INSERT INTO public.trial_entries OVERRIDING SYSTEM VALUE VALUES ('9308216e-0682-453e-92bc-7de6199ebeb8', '21a4aa4e-03c6-46c0-a8b3-05fad27ffbbe', 1, '69c04a1a-a77f-4088-a11a-85ba4e3c223e', 4, '', '{}', '2027-01-06 08:53:31.847+00');
INSERT INTO public.trials OVERRIDING SYSTEM VALUE VALUES ('3e85cdc5-fb19-4d71-8bf5-4b9053da399d', 1, '1a880408-02fc-4b24-8299-5adc53c4a2ee', 'stroller', 'Which stroller suits our days?', '[{"id": "69c04a1a-a77f-4088-a11a-85ba4e3c223e", "label": "Fits the car", "mustHave": true}, {"id": "292741bc-da92-474b-afda-2d63668496d5", "label": "Folds with one hand", "mustHave": false}, {"id": "0248a439-3b53-4376-9c5b-82fb2ba9d3cc", "label": "Our child sleeps in it", "mustHave": false}, {"id": "94669a55-fbf0-4dab-8fde-020e3691d6cd", "label": "Kerbs and stairs", "mustHave": false}, {"id": "aa9355cb-3ffc-4ee3-bcca-2fa55b3a97a5", "label": "Handle suits everyone who pushes", "mustHave": false}, {"id": "bd8502cb-22c7-45cc-81bb-fe91b8517d8a", "label": "Basket takes the shopping", "mustHave": false}]', 'keep', '2027-01-06 08:53:31.847+00');
INSERT INTO public.users VALUES ('60765337-e7c3-46c8-9bb2-4789641cb965', NULL, 'parent 3fa51e38', 'Parent 3fa51e38', NULL, '', NULL, true, '2027-01-06 07:53:31.882+00', NULL);
INSERT INTO public.users VALUES ('169f216e-cf58-4ee3-887a-81b82ff181ba', NULL, 'sample provider', 'Sample provider', NULL, '', NULL, true, '2027-01-06 08:53:31.847+00', NULL);
INSERT INTO public.users VALUES ('1a880408-02fc-4b24-8299-5adc53c4a2ee', NULL, 'sample family', 'Sample family', NULL, '', NULL, true, '2027-01-06 08:53:31.847+00', NULL);
INSERT INTO public.verdicts VALUES ('sample', 'one', '1a880408-02fc-4b24-8299-5adc53c4a2ee', true, '0-6m', '2027-01-06 08:53:31.847+00');
SELECT pg_catalog.setval('public.conversation_activity', 2, true);
SELECT pg_catalog.setval('public.notifications_seq_seq', 16, true);
SELECT pg_catalog.setval('public.order_events_seq_seq', 15, true);
SELECT pg_catalog.setval('public.orders_seq_seq', 5, true);
SELECT pg_catalog.setval('public.reviews_seq_seq', 1, true);
SELECT pg_catalog.setval('public.trial_candidates_seq_seq', 1, true);
SELECT pg_catalog.setval('public.trial_entries_seq_seq', 1, true);
SELECT pg_catalog.setval('public.trials_seq_seq', 1, true);
ALTER TABLE ONLY public.blocked_ranges
    ADD CONSTRAINT blocked_ranges_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.community_totals
    ADD CONSTRAINT community_totals_pkey PRIMARY KEY (subject, currency);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_customerId_storeId_key" UNIQUE ("customerId", "storeId");
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.damage_reports
    ADD CONSTRAINT "damage_reports_orderId_key" UNIQUE ("orderId");
ALTER TABLE ONLY public.damage_reports
    ADD CONSTRAINT damage_reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.deadlines
    ADD CONSTRAINT deadlines_pkey PRIMARY KEY (kind, "subjectId");
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_pkey PRIMARY KEY ("userId", key);
ALTER TABLE ONLY public.items
    ADD CONSTRAINT items_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.listeners
    ADD CONSTRAINT listeners_pkey PRIMARY KEY (pid);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY ("conversationId", seq);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_senderId_conversationId_clientId_key" UNIQUE ("senderId", "conversationId", "clientId");
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (version);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.blocked_ranges
    ADD CONSTRAINT one_order_per_item_and_day EXCLUDE USING gist ("itemId" WITH =, daterange(start, "end", '[]'::text) WITH &&, "orderId" WITH <>) WHERE ((reason = 'order'::text));
ALTER TABLE ONLY public.order_events
    ADD CONSTRAINT order_events_pkey PRIMARY KEY ("orderId", seq);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT "orders_paymentIntentId_key" UNIQUE ("paymentIntentId");
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payment_intents
    ADD CONSTRAINT payment_intents_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_pkey PRIMARY KEY ("sessionId");
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_token_key UNIQUE (token);
ALTER TABLE ONLY public.rate_counts
    ADD CONSTRAINT rate_counts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT "reviews_orderId_key" UNIQUE ("orderId");
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sandbox_accounts
    ADD CONSTRAINT sandbox_accounts_key_key UNIQUE (key);
ALTER TABLE ONLY public.sandbox_accounts
    ADD CONSTRAINT "sandbox_accounts_linkToken_key" UNIQUE ("linkToken");
ALTER TABLE ONLY public.sandbox_accounts
    ADD CONSTRAINT sandbox_accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sandbox_payments
    ADD CONSTRAINT sandbox_payments_key_key UNIQUE (key);
ALTER TABLE ONLY public.sandbox_payments
    ADD CONSTRAINT sandbox_payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sandbox_payouts
    ADD CONSTRAINT sandbox_payouts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.stored_values
    ADD CONSTRAINT stored_values_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.stores
    ADD CONSTRAINT "stores_ownerId_key" UNIQUE ("ownerId");
ALTER TABLE ONLY public.stores
    ADD CONSTRAINT stores_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.trial_candidates
    ADD CONSTRAINT "trial_candidates_orderId_itemId_key" UNIQUE ("orderId", "itemId");
ALTER TABLE ONLY public.trial_candidates
    ADD CONSTRAINT trial_candidates_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.trial_entries
    ADD CONSTRAINT trial_entries_pkey PRIMARY KEY ("candidateId", id);
ALTER TABLE ONLY public.trials
    ADD CONSTRAINT trials_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT "users_googleSub_key" UNIQUE ("googleSub");
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT "users_sandboxName_key" UNIQUE ("sandboxName");
ALTER TABLE ONLY public.verdicts
    ADD CONSTRAINT verdicts_pkey PRIMARY KEY ("brandKey", "modelKey", "customerId");
CREATE INDEX blocked_ranges_of_item ON public.blocked_ranges USING btree ("itemId", "end") INCLUDE (start, reason);
CREATE INDEX blocked_ranges_of_order ON public.blocked_ranges USING btree ("orderId") WHERE ("orderId" IS NOT NULL);
CREATE INDEX conversations_of_provider ON public.conversations USING btree ("providerId");
CREATE INDEX deadlines_due ON public.deadlines USING btree ("dueAt");
CREATE INDEX idempotency_keys_age ON public.idempotency_keys USING btree ("startedAt");
CREATE INDEX items_of_model ON public.items USING btree ("brandKey", "modelKey") WHERE ("brandKey" IS NOT NULL);
CREATE INDEX items_of_store ON public.items USING btree ("storeId", "createdAt", id);
CREATE INDEX items_on_offer ON public.items USING btree (area, "storeId", category) INCLUDE ("pricePerDayCents", "searchText", id, "ageBand", "oldestAgeBand", tags, "pricePerWeekCents", "pricePerMonthCents", "minDays", "turnaroundDays", "expiresOn", "dueBackOn", "deliveryOffered", "salePriceCents") WHERE (status = 'active'::text);
CREATE INDEX media_of_owner ON public.media USING btree ("ownerId");
CREATE INDEX notifications_of_user ON public.notifications USING btree ("userId", seq);
CREATE INDEX notifications_unread ON public.notifications USING btree ("userId") WHERE ("readAt" IS NULL);
CREATE INDEX orders_active_of_customer ON public.orders USING btree ("customerId", "end", seq) WHERE (status = ANY (ARRAY['active'::text, 'returned'::text]));
CREATE INDEX orders_active_of_store ON public.orders USING btree ("storeId", "end", seq) WHERE (status = ANY (ARRAY['active'::text, 'returned'::text]));
CREATE INDEX orders_inbox ON public.orders USING btree ("storeId", "expiresAt", seq) WHERE (status = 'requested'::text);
CREATE INDEX orders_of_customer ON public.orders USING btree ("customerId", status, seq);
CREATE INDEX orders_of_store ON public.orders USING btree ("storeId", status, seq);
CREATE INDEX orders_unsettled ON public.orders USING btree ("retryAt") WHERE ("retryAt" IS NOT NULL);
CREATE INDEX orders_upcoming_of_customer ON public.orders USING btree ("customerId", start, seq) WHERE (status = ANY (ARRAY['requested'::text, 'accepted'::text]));
CREATE INDEX orders_upcoming_of_store ON public.orders USING btree ("storeId", start, seq) WHERE (status = ANY (ARRAY['requested'::text, 'accepted'::text]));
CREATE INDEX reviews_of_store ON public.reviews USING btree ("storeId", seq);
CREATE INDEX sandbox_payments_of_customer ON public.sandbox_payments USING btree ("customerId");
CREATE INDEX sandbox_payments_of_reference ON public.sandbox_payments USING btree (reference);
CREATE INDEX sandbox_payouts_of_reference ON public.sandbox_payouts USING btree (reference);
CREATE INDEX sessions_of_user ON public.sessions USING btree ("userId");
CREATE INDEX stores_by_position ON public.stores USING gist ("earthPosition") WHERE (status = 'active'::text);
CREATE INDEX stores_of_payout_account ON public.stores USING btree ("payoutAccountId");
CREATE INDEX trial_candidates_of_trial ON public.trial_candidates USING btree ("trialId", seq);
CREATE INDEX trials_of_customer ON public.trials USING btree ("customerId", seq);
CREATE INDEX verdicts_of_customer ON public.verdicts USING btree ("customerId");
CREATE TRIGGER listed BEFORE INSERT ON public.items FOR EACH ROW EXECUTE FUNCTION public.place_item();
CREATE TRIGGER moved AFTER UPDATE ON public.stores FOR EACH ROW WHEN ((old.area <> new.area)) EXECUTE FUNCTION public.move_items();
ALTER TABLE ONLY public.blocked_ranges
    ADD CONSTRAINT "blocked_ranges_itemId_fkey" FOREIGN KEY ("itemId") REFERENCES public.items(id);
ALTER TABLE ONLY public.blocked_ranges
    ADD CONSTRAINT "blocked_ranges_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_customerId_fkey" FOREIGN KEY ("customerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_providerId_fkey" FOREIGN KEY ("providerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_storeId_fkey" FOREIGN KEY ("storeId") REFERENCES public.stores(id);
ALTER TABLE ONLY public.damage_reports
    ADD CONSTRAINT "damage_reports_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id);
ALTER TABLE ONLY public.items
    ADD CONSTRAINT "items_storeId_fkey" FOREIGN KEY ("storeId") REFERENCES public.stores(id);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT "media_ownerId_fkey" FOREIGN KEY ("ownerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_conversationId_fkey" FOREIGN KEY ("conversationId") REFERENCES public.conversations(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_senderId_fkey" FOREIGN KEY ("senderId") REFERENCES public.users(id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT "notifications_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.order_events
    ADD CONSTRAINT "order_events_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT "orders_customerId_fkey" FOREIGN KEY ("customerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT "orders_providerId_fkey" FOREIGN KEY ("providerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT "orders_storeId_fkey" FOREIGN KEY ("storeId") REFERENCES public.stores(id);
ALTER TABLE ONLY public.payment_intents
    ADD CONSTRAINT "payment_intents_customerId_fkey" FOREIGN KEY ("customerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT "push_tokens_sessionId_fkey" FOREIGN KEY ("sessionId") REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT "reviews_customerId_fkey" FOREIGN KEY ("customerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT "reviews_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT "reviews_storeId_fkey" FOREIGN KEY ("storeId") REFERENCES public.stores(id);
ALTER TABLE ONLY public.sandbox_payouts
    ADD CONSTRAINT "sandbox_payouts_accountId_fkey" FOREIGN KEY ("accountId") REFERENCES public.sandbox_accounts(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.stores
    ADD CONSTRAINT "stores_ownerId_fkey" FOREIGN KEY ("ownerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.trial_candidates
    ADD CONSTRAINT "trial_candidates_itemId_fkey" FOREIGN KEY ("itemId") REFERENCES public.items(id);
ALTER TABLE ONLY public.trial_candidates
    ADD CONSTRAINT "trial_candidates_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id);
ALTER TABLE ONLY public.trial_candidates
    ADD CONSTRAINT "trial_candidates_trialId_fkey" FOREIGN KEY ("trialId") REFERENCES public.trials(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.trial_entries
    ADD CONSTRAINT "trial_entries_candidateId_fkey" FOREIGN KEY ("candidateId") REFERENCES public.trial_candidates(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.trials
    ADD CONSTRAINT "trials_customerId_fkey" FOREIGN KEY ("customerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.verdicts
    ADD CONSTRAINT "verdicts_customerId_fkey" FOREIGN KEY ("customerId") REFERENCES public.users(id);

