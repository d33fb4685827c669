CREATE TABLE "credentials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"user_id" uuid,
	"name" text DEFAULT '' NOT NULL,
	"hash" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp with time zone,
	CONSTRAINT "credentials_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "dealerships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"default_angles" integer DEFAULT 36 NOT NULL,
	"wifi_only" boolean DEFAULT false NOT NULL,
	"default_background_id" uuid,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"guesses" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"reset_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "column_matches" (
	"dealership_id" uuid NOT NULL,
	"layout" text NOT NULL,
	"columns" jsonb NOT NULL,
	CONSTRAINT "column_matches_dealership_id_layout_pk" PRIMARY KEY("dealership_id","layout")
);
--> statement-breakpoint
CREATE TABLE "delivered_files" (
	"target_id" uuid NOT NULL,
	"name" text NOT NULL,
	"vehicle_id" uuid NOT NULL,
	CONSTRAINT "delivered_files_target_id_name_pk" PRIMARY KEY("target_id","name")
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"vin" text NOT NULL,
	"stock_no" text NOT NULL,
	"event" text NOT NULL,
	"version" integer NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"attempt" integer DEFAULT 0 NOT NULL,
	"error" text,
	"superseded" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"protocol" text NOT NULL,
	"host" text NOT NULL,
	"port" integer NOT NULL,
	"path" text NOT NULL,
	"username" text,
	"sealed_secret" text NOT NULL,
	"host_key" text,
	"enabled" boolean DEFAULT true NOT NULL,
	"every_hours" integer NOT NULL,
	"columns" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"syncing" boolean DEFAULT false NOT NULL,
	"next_sync_at" timestamp with time zone DEFAULT now() NOT NULL,
	"shrunk_at" timestamp with time zone,
	"ended_with_line_break" boolean DEFAULT false NOT NULL,
	CONSTRAINT "feeds_dealership" UNIQUE("dealership_id")
);
--> statement-breakpoint
CREATE TABLE "syncs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"source" text NOT NULL,
	"ok" boolean NOT NULL,
	"created" integer DEFAULT 0 NOT NULL,
	"updated" integer DEFAULT 0 NOT NULL,
	"unchanged" integer DEFAULT 0 NOT NULL,
	"gone" integer DEFAULT 0 NOT NULL,
	"skipped" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"skipped_count" integer DEFAULT 0 NOT NULL,
	"problem" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "delivery_targets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"protocol" text NOT NULL,
	"host" text NOT NULL,
	"port" integer NOT NULL,
	"path" text NOT NULL,
	"username" text,
	"sealed_secret" text NOT NULL,
	"host_key" text,
	"enabled" boolean DEFAULT true NOT NULL,
	"photo_name" text NOT NULL,
	"last_result" text,
	"last_ok" boolean,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "backgrounds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"name" text NOT NULL,
	"hash" text NOT NULL,
	"bundle" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bundles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"vehicle_id" uuid,
	"check_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "public_bundles" (
	"bundle" uuid PRIMARY KEY NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"max_width" integer NOT NULL,
	"retired_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "renders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"format" text NOT NULL,
	"resolution" text NOT NULL,
	"inputs" text NOT NULL,
	"spin" jsonb,
	"spin_bundle" uuid,
	"state" text DEFAULT 'queued' NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"error" text,
	"output_bundle" uuid,
	"bytes" bigint,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "snapshots" (
	"vehicle_id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"facts" jsonb NOT NULL,
	"content" jsonb NOT NULL,
	"pictures_at" timestamp with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closeups" (
	"bundle" uuid PRIMARY KEY NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "frames" (
	"vehicle_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"index" integer NOT NULL,
	"id" uuid NOT NULL,
	"heading_deg" double precision NOT NULL,
	"pitch_deg" double precision,
	"roll_deg" double precision,
	"captured_at" timestamp with time zone NOT NULL,
	"hash" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"photo_bundle" uuid NOT NULL,
	"analysis_bundle" uuid,
	"analysis_failed" boolean DEFAULT false NOT NULL,
	"facts" jsonb,
	"fault" text,
	CONSTRAINT "frames_vehicle_id_kind_index_pk" PRIMARY KEY("vehicle_id","kind","index")
);
--> statement-breakpoint
CREATE TABLE "hotspots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"target" text NOT NULL,
	"frame_index" integer,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL,
	"yaw_deg" double precision,
	"pitch_deg" double precision,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"note" text NOT NULL,
	"severity" text,
	"panel" text,
	"photo_bundle" uuid,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "panoramas" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"state" text NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	"error" text,
	"import_bundle" uuid,
	"picture_bundle" uuid,
	"shape" jsonb,
	CONSTRAINT "panoramas_vehicle" UNIQUE("vehicle_id")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"vehicle_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"remote_key" text NOT NULL,
	CONSTRAINT "receipts_vehicle_id_id_pk" PRIMARY KEY("vehicle_id","id")
);
--> statement-breakpoint
CREATE TABLE "spins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"background_mode" text NOT NULL,
	"background_id" uuid,
	"background_bundle" uuid,
	"aligned" boolean NOT NULL,
	"crop" jsonb,
	"max_resolution" text NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	"awaited" integer DEFAULT 0 NOT NULL,
	"composed" integer DEFAULT 0 NOT NULL,
	"error" text,
	"pictures_bundle" uuid,
	"layout" jsonb,
	"motion_bundle" uuid,
	CONSTRAINT "spins_vehicle" UNIQUE("vehicle_id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"id" uuid NOT NULL,
	"dealership_id" uuid NOT NULL,
	CONSTRAINT "tombstones_dealership_id_id_pk" PRIMARY KEY("dealership_id","id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"vin" text NOT NULL,
	"stock_no" text NOT NULL,
	"year" integer NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"trim" text,
	"color" text,
	"mileage" integer,
	"mileage_unit" text DEFAULT 'mi' NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"angle_count" integer NOT NULL,
	"public_slug" text NOT NULL,
	"live" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"in_feed" boolean DEFAULT false NOT NULL,
	"off_lot" boolean DEFAULT false NOT NULL,
	"left_published" boolean DEFAULT false NOT NULL,
	"search_text" text GENERATED ALWAYS AS (upper(stock_no) || chr(10) || vin) STORED NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "vehicles_public_slug" UNIQUE("public_slug")
);
--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "column_matches" ADD CONSTRAINT "column_matches_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivered_files" ADD CONSTRAINT "delivered_files_target_id_delivery_targets_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."delivery_targets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_target_id_delivery_targets_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."delivery_targets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feeds" ADD CONSTRAINT "feeds_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "syncs" ADD CONSTRAINT "syncs_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_targets" ADD CONSTRAINT "delivery_targets_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "backgrounds" ADD CONSTRAINT "backgrounds_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "backgrounds" ADD CONSTRAINT "backgrounds_bundle_bundles_id_fk" FOREIGN KEY ("bundle") REFERENCES "public"."bundles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "public_bundles" ADD CONSTRAINT "public_bundles_bundle_bundles_id_fk" FOREIGN KEY ("bundle") REFERENCES "public"."bundles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "public_bundles" ADD CONSTRAINT "public_bundles_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renders" ADD CONSTRAINT "renders_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renders" ADD CONSTRAINT "renders_spin_bundle_bundles_id_fk" FOREIGN KEY ("spin_bundle") REFERENCES "public"."bundles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renders" ADD CONSTRAINT "renders_output_bundle_bundles_id_fk" FOREIGN KEY ("output_bundle") REFERENCES "public"."bundles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "snapshots" ADD CONSTRAINT "snapshots_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closeups" ADD CONSTRAINT "closeups_bundle_bundles_id_fk" FOREIGN KEY ("bundle") REFERENCES "public"."bundles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closeups" ADD CONSTRAINT "closeups_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "frames" ADD CONSTRAINT "frames_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "frames" ADD CONSTRAINT "frames_photo_bundle_bundles_id_fk" FOREIGN KEY ("photo_bundle") REFERENCES "public"."bundles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "frames" ADD CONSTRAINT "frames_analysis_bundle_bundles_id_fk" FOREIGN KEY ("analysis_bundle") REFERENCES "public"."bundles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hotspots" ADD CONSTRAINT "hotspots_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hotspots" ADD CONSTRAINT "hotspots_photo_bundle_bundles_id_fk" FOREIGN KEY ("photo_bundle") REFERENCES "public"."bundles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "panoramas" ADD CONSTRAINT "panoramas_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "panoramas" ADD CONSTRAINT "panoramas_import_bundle_bundles_id_fk" FOREIGN KEY ("import_bundle") REFERENCES "public"."bundles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "panoramas" ADD CONSTRAINT "panoramas_picture_bundle_bundles_id_fk" FOREIGN KEY ("picture_bundle") REFERENCES "public"."bundles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spins" ADD CONSTRAINT "spins_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spins" ADD CONSTRAINT "spins_background_bundle_bundles_id_fk" FOREIGN KEY ("background_bundle") REFERENCES "public"."bundles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spins" ADD CONSTRAINT "spins_pictures_bundle_bundles_id_fk" FOREIGN KEY ("pictures_bundle") REFERENCES "public"."bundles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spins" ADD CONSTRAINT "spins_motion_bundle_bundles_id_fk" FOREIGN KEY ("motion_bundle") REFERENCES "public"."bundles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "credentials_user_id_index" ON "credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "credentials_dealership_id_index" ON "credentials" USING btree ("dealership_id");--> statement-breakpoint
CREATE INDEX "users_dealership_id_index" ON "users" USING btree ("dealership_id");--> statement-breakpoint
CREATE INDEX "delivered_files_vehicle_id_index" ON "delivered_files" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "deliveries_vehicle_id_index" ON "deliveries" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "deliveries_target_id_state_index" ON "deliveries" USING btree ("target_id","state");--> statement-breakpoint
CREATE INDEX "syncs_dealership_id_created_at_index" ON "syncs" USING btree ("dealership_id","created_at");--> statement-breakpoint
CREATE INDEX "delivery_targets_dealership_id_index" ON "delivery_targets" USING btree ("dealership_id");--> statement-breakpoint
CREATE INDEX "backgrounds_dealership_id_index" ON "backgrounds" USING btree ("dealership_id");--> statement-breakpoint
CREATE INDEX "backgrounds_bundle_index" ON "backgrounds" USING btree ("bundle");--> statement-breakpoint
CREATE INDEX "bundles_check_at_index" ON "bundles" USING btree ("check_at") WHERE "bundles"."check_at" is not null;--> statement-breakpoint
CREATE INDEX "public_bundles_vehicle_id_index" ON "public_bundles" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "public_bundles_retired_at_index" ON "public_bundles" USING btree ("retired_at") WHERE "public_bundles"."retired_at" is not null;--> statement-breakpoint
CREATE INDEX "renders_vehicle_id_index" ON "renders" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "renders_spin_bundle_index" ON "renders" USING btree ("spin_bundle");--> statement-breakpoint
CREATE INDEX "renders_output_bundle_index" ON "renders" USING btree ("output_bundle");--> statement-breakpoint
CREATE INDEX "closeups_vehicle_id_index" ON "closeups" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "frames_photo_bundle_index" ON "frames" USING btree ("photo_bundle");--> statement-breakpoint
CREATE INDEX "frames_analysis_bundle_index" ON "frames" USING btree ("analysis_bundle");--> statement-breakpoint
CREATE INDEX "hotspots_vehicle_id_index" ON "hotspots" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "hotspots_photo_bundle_index" ON "hotspots" USING btree ("photo_bundle");--> statement-breakpoint
CREATE INDEX "panoramas_import_bundle_index" ON "panoramas" USING btree ("import_bundle");--> statement-breakpoint
CREATE INDEX "panoramas_picture_bundle_index" ON "panoramas" USING btree ("picture_bundle");--> statement-breakpoint
CREATE INDEX "spins_background_bundle_index" ON "spins" USING btree ("background_bundle");--> statement-breakpoint
CREATE INDEX "spins_pictures_bundle_index" ON "spins" USING btree ("pictures_bundle");--> statement-breakpoint
CREATE INDEX "spins_motion_bundle_index" ON "spins" USING btree ("motion_bundle");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_stock_no" ON "vehicles" USING btree ("dealership_id",upper("stock_no"));--> statement-breakpoint
CREATE INDEX "vehicles_dealership_id_created_at_id_index" ON "vehicles" USING btree ("dealership_id","created_at","id");--> statement-breakpoint
CREATE INDEX "vehicles_dealership_id_status_created_at_id_index" ON "vehicles" USING btree ("dealership_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "vehicles_dealership_id_vin_index" ON "vehicles" USING btree ("dealership_id","vin");--> statement-breakpoint
CREATE INDEX "vehicles_dealership_id_search_text_index" ON "vehicles" USING btree ("dealership_id","search_text");--> statement-breakpoint
CREATE INDEX "vehicles_search_text_index" ON "vehicles" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=false);