CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"install_id_hash" text NOT NULL,
	"name" text,
	"linked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_install_id_hash_unique" UNIQUE("install_id_hash")
);
--> statement-breakpoint
CREATE TABLE "link_attempts" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_codes" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "link_codes_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"host" text NOT NULL,
	"port" integer NOT NULL,
	"api_type" text NOT NULL,
	"platform" text NOT NULL,
	"trust_mode" text NOT NULL,
	"vrf_note" text NOT NULL,
	"site" text NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profiles_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "sync_groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"clock" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_group_id_sync_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."sync_groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_codes" ADD CONSTRAINT "link_codes_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_group_id_sync_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."sync_groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_group_id_index" ON "devices" USING btree ("group_id");--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_group_id_changed_at_index" ON "profiles" USING btree ("group_id","changed_at");