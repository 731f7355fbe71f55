CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"role" text NOT NULL,
	"name" text,
	"target_phone" text NOT NULL,
	"person_id" uuid,
	"branch_ids" uuid[] NOT NULL,
	"code" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"membership_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_code" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"institution_id" uuid NOT NULL,
	"role" text NOT NULL,
	"branch_ids" uuid[] NOT NULL,
	"person_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"identifier" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_time_codes_key" PRIMARY KEY("identifier","purpose")
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"confirmed_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"identifier" text,
	"name" text,
	"language" text,
	"deletion_requested_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_identifier" UNIQUE("identifier")
);
--> statement-breakpoint
CREATE TABLE "charge_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "charge_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"charge_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"part_id" uuid,
	"amount_kurus" bigint,
	"void_cause" text,
	"reason" text,
	"at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"plan_id" uuid,
	"key" text,
	"monthly_group_id" uuid,
	"origin" jsonb NOT NULL,
	"line_id" uuid GENERATED ALWAYS AS (case when origin ->> 'kind' = 'lesson' and voided_at is null then plan_id else id end) STORED NOT NULL,
	"amount_kurus" bigint NOT NULL,
	"paid_kurus" bigint DEFAULT 0 NOT NULL,
	"due_date" date NOT NULL,
	"voided_at" timestamp (3) with time zone,
	"void_cause" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid,
	CONSTRAINT "one_charge_per_key" UNIQUE("plan_id","key"),
	CONSTRAINT "never_overpaid" CHECK ("charges"."paid_kurus" between 0 and "charges"."amount_kurus"),
	CONSTRAINT "void_holds_no_money" CHECK ("charges"."voided_at" is null or "charges"."paid_kurus" = 0)
);
--> statement-breakpoint
CREATE TABLE "place_plans" (
	"lesson_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"institution_id" uuid NOT NULL,
	"plan_id" uuid,
	"settled_as" text,
	"counted_at" timestamp (3) with time zone,
	"free" boolean DEFAULT false NOT NULL,
	"uncovered" boolean DEFAULT false NOT NULL,
	CONSTRAINT "place_plans_key" PRIMARY KEY("lesson_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"group_id" uuid,
	"type" text NOT NULL,
	"label" text,
	"amount_kurus" bigint NOT NULL,
	"package_size" integer,
	"instalments" integer NOT NULL,
	"first_due" date NOT NULL,
	"first_month_kurus" bigint,
	"last_package" integer,
	"next_month_on" date,
	"ended_on" date,
	"removed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_orders" (
	"id" text PRIMARY KEY NOT NULL,
	"payment_id" uuid NOT NULL,
	"institution_id" uuid NOT NULL,
	"amount_kurus" bigint NOT NULL,
	"token" text,
	"page" json,
	"return_to" text NOT NULL,
	"ask_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "card_orders_payment" UNIQUE("payment_id")
);
--> statement-breakpoint
CREATE TABLE "absences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"teacher_id" uuid NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closed_day_lessons" (
	"lesson_id" uuid PRIMARY KEY NOT NULL,
	"closed_day_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closed_days" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"branch_id" uuid,
	"name" text NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"from_time" text
);
--> statement-breakpoint
CREATE TABLE "archive_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "archive_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"student_id" uuid NOT NULL,
	"document_id" uuid,
	"action" text NOT NULL,
	"user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "consents" (
	"student_id" uuid PRIMARY KEY NOT NULL,
	"given_at" timestamp (3) with time zone NOT NULL,
	"given_by" text NOT NULL,
	"recorded_by" uuid NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_parts" (
	"document_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"sealed" "bytea" NOT NULL,
	CONSTRAINT "document_parts_key" PRIMARY KEY("document_id","position")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"key_id" text,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"group_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	CONSTRAINT "group_members_key" PRIMARY KEY("group_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"name" text COLLATE "tr-x-icu" NOT NULL,
	"capacity" integer NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "capacity_in_range" CHECK ("groups"."capacity" between 1 and 50)
);
--> statement-breakpoint
CREATE TABLE "branches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"name" text COLLATE "tr-x-icu" NOT NULL,
	"opens_at" text NOT NULL,
	"closes_at" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "institutions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text COLLATE "tr-x-icu" NOT NULL,
	"timezone" text NOT NULL,
	"language" text DEFAULT 'tr' NOT NULL,
	"trial_ends_at" timestamp (3) with time zone NOT NULL,
	"activated" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"branch_id" uuid NOT NULL,
	"name" text NOT NULL,
	"position" integer NOT NULL,
	"removed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teachers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"name" text COLLATE "tr-x-icu" NOT NULL,
	"phone" text,
	"branch_ids" uuid[] NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"lesson_id" uuid NOT NULL,
	"resource_id" uuid NOT NULL,
	"during" "tstzrange" NOT NULL,
	CONSTRAINT "bookings_key" PRIMARY KEY("lesson_id","resource_id")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"room_id" uuid,
	"student_id" uuid,
	"group_id" uuid,
	"start" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"series_id" uuid,
	"series_week" integer,
	"makeup_of_id" uuid,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"cancel_reason" text,
	"moved_at" timestamp (3) with time zone,
	CONSTRAINT "lessons_mirrored_columns" UNIQUE("id","start","status","branch_id","teacher_id"),
	CONSTRAINT "week_with_series" CHECK (("lessons"."series_id" is null) = ("lessons"."series_week" is null)),
	CONSTRAINT "duration_in_range" CHECK ("lessons"."duration_min" between 15 and 240),
	CONSTRAINT "student_or_group" CHECK (("lessons"."student_id" is null) <> ("lessons"."group_id" is null))
);
--> statement-breakpoint
CREATE TABLE "makeup_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"lesson_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"new_lesson_id" uuid,
	"closed_reason" text,
	"proposed_start" timestamp (3) with time zone,
	"proposed_room_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_item_per_lost_place" UNIQUE("lesson_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"lesson_id" uuid NOT NULL,
	"lesson_start" timestamp (3) with time zone NOT NULL,
	"lesson_status" text NOT NULL,
	"lesson_branch_id" uuid NOT NULL,
	"lesson_teacher_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"mark" text,
	"marked_by" uuid,
	"marked_at" timestamp (3) with time zone,
	"client_marked_at" timestamp (3) with time zone,
	"revision" integer DEFAULT 0 NOT NULL,
	"makeup_granted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "places_key" PRIMARY KEY("lesson_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"membership_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"count" integer DEFAULT 1 NOT NULL,
	"branch_id" uuid NOT NULL,
	"student_id" uuid,
	"lesson_id" uuid,
	"start" timestamp (3) with time zone,
	"charge_id" uuid,
	"due_date" date,
	"payment_id" uuid,
	"amount_kurus" bigint,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sms_charges" (
	"message_id" uuid NOT NULL,
	"charge_id" uuid NOT NULL,
	CONSTRAINT "sms_charges_key" PRIMARY KEY("message_id","charge_id")
);
--> statement-breakpoint
CREATE TABLE "sms_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sms_messages_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"institution_id" uuid NOT NULL,
	"branch_ids" uuid[] NOT NULL,
	"student_ids" uuid[] NOT NULL,
	"parent_id" uuid,
	"phone" text NOT NULL,
	"kind" text NOT NULL,
	"topic" text NOT NULL,
	"known_starts" jsonb,
	"invitation_id" uuid,
	"body" text NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"failure" text,
	"tries" integer DEFAULT 0 NOT NULL,
	"next_try_at" timestamp (3) with time zone,
	"claimed_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sms_usage" (
	"institution_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"sent" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pay_back_sources" (
	"pay_back_id" uuid NOT NULL,
	"part_id" uuid NOT NULL,
	"amount_kurus" bigint NOT NULL,
	CONSTRAINT "pay_back_sources_key" PRIMARY KEY("pay_back_id","part_id")
);
--> statement-breakpoint
CREATE TABLE "pay_backs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"method" text NOT NULL,
	"note" text,
	"paid_on" date NOT NULL,
	"paid_at" timestamp (3) with time zone NOT NULL,
	"paid_by" uuid,
	"undone_at" timestamp (3) with time zone,
	"undone_by" uuid
);
--> statement-breakpoint
CREATE TABLE "payment_parts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_id" uuid NOT NULL,
	"institution_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"charge_ids" uuid[] NOT NULL,
	"amount_kurus" bigint NOT NULL,
	"credit_kurus" bigint DEFAULT 0 NOT NULL,
	"received_on" date,
	"reversed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "credit_in_range" CHECK ("payment_parts"."credit_kurus" between 0 and "payment_parts"."amount_kurus")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"amount_kurus" bigint NOT NULL,
	"method" text NOT NULL,
	"status" text NOT NULL,
	"gateway_ref" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid,
	"received_at" timestamp (3) with time zone,
	"reversed_at" timestamp (3) with time zone,
	"reversed_by" uuid,
	"reversal_reason" text
);
--> statement-breakpoint
CREATE TABLE "given_reminders" (
	"institution_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"occasion" text NOT NULL,
	"given_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "given_reminders_key" PRIMARY KEY("subject_id","recipient_id","occasion")
);
--> statement-breakpoint
CREATE TABLE "reminder_settings" (
	"institution_id" uuid PRIMARY KEY NOT NULL,
	"lesson_reminders" boolean NOT NULL,
	"hours_before_lesson" integer NOT NULL,
	"due_reminders" boolean NOT NULL,
	"days_before_due" integer NOT NULL,
	"overdue_reminders" boolean NOT NULL,
	"days_after_due" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "answered_requests" (
	"key_hash" "bytea" PRIMARY KEY NOT NULL,
	"request_hash" "bytea" NOT NULL,
	"sealed_answer" "bytea" NOT NULL,
	"answered_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "parent_links" (
	"parent_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	CONSTRAINT "parent_links_key" PRIMARY KEY("parent_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "parents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"name" text COLLATE "tr-x-icu" NOT NULL,
	"phone" text,
	"sms_opt_in" boolean NOT NULL,
	CONSTRAINT "one_parent_per_phone" UNIQUE("institution_id","phone")
);
--> statement-breakpoint
CREATE TABLE "students" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"name" text COLLATE "tr-x-icu" NOT NULL,
	"search_key" text NOT NULL,
	"birth_date" date,
	"active" boolean DEFAULT true NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_events" ADD CONSTRAINT "charge_events_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_events" ADD CONSTRAINT "charge_events_part_id_payment_parts_id_fk" FOREIGN KEY ("part_id") REFERENCES "public"."payment_parts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_events" ADD CONSTRAINT "charge_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_plans" ADD CONSTRAINT "place_plans_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_plans" ADD CONSTRAINT "place_plans_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_plans" ADD CONSTRAINT "place_plans_place" FOREIGN KEY ("lesson_id","student_id") REFERENCES "public"."places"("lesson_id","student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_orders" ADD CONSTRAINT "card_orders_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_orders" ADD CONSTRAINT "card_orders_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_teacher_id_teachers_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."teachers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closed_day_lessons" ADD CONSTRAINT "closed_day_lessons_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closed_day_lessons" ADD CONSTRAINT "closed_day_lessons_closed_day_id_closed_days_id_fk" FOREIGN KEY ("closed_day_id") REFERENCES "public"."closed_days"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closed_days" ADD CONSTRAINT "closed_days_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closed_days" ADD CONSTRAINT "closed_days_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "archive_events" ADD CONSTRAINT "archive_events_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "archive_events" ADD CONSTRAINT "archive_events_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "archive_events" ADD CONSTRAINT "archive_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_parts" ADD CONSTRAINT "document_parts_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_teacher_id_teachers_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."teachers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "branches" ADD CONSTRAINT "branches_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teachers" ADD CONSTRAINT "teachers_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_teacher_id_teachers_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."teachers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_makeup_of_id_lessons_id_fk" FOREIGN KEY ("makeup_of_id") REFERENCES "public"."lessons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "makeup_items" ADD CONSTRAINT "makeup_items_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "makeup_items" ADD CONSTRAINT "makeup_items_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "makeup_items" ADD CONSTRAINT "makeup_items_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "makeup_items" ADD CONSTRAINT "makeup_items_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "makeup_items" ADD CONSTRAINT "makeup_items_new_lesson_id_lessons_id_fk" FOREIGN KEY ("new_lesson_id") REFERENCES "public"."lessons"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "makeup_items" ADD CONSTRAINT "makeup_items_proposed_room_id_rooms_id_fk" FOREIGN KEY ("proposed_room_id") REFERENCES "public"."rooms"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_marked_by_users_id_fk" FOREIGN KEY ("marked_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_lesson" FOREIGN KEY ("lesson_id","lesson_start","lesson_status","lesson_branch_id","lesson_teacher_id") REFERENCES "public"."lessons"("id","start","status","branch_id","teacher_id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_charges" ADD CONSTRAINT "sms_charges_message_id_sms_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."sms_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_charges" ADD CONSTRAINT "sms_charges_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_messages" ADD CONSTRAINT "sms_messages_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_messages" ADD CONSTRAINT "sms_messages_parent_id_parents_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."parents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_usage" ADD CONSTRAINT "sms_usage_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_back_sources" ADD CONSTRAINT "pay_back_sources_pay_back_id_pay_backs_id_fk" FOREIGN KEY ("pay_back_id") REFERENCES "public"."pay_backs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_back_sources" ADD CONSTRAINT "pay_back_sources_part_id_payment_parts_id_fk" FOREIGN KEY ("part_id") REFERENCES "public"."payment_parts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_backs" ADD CONSTRAINT "pay_backs_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_backs" ADD CONSTRAINT "pay_backs_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_backs" ADD CONSTRAINT "pay_backs_paid_by_users_id_fk" FOREIGN KEY ("paid_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_backs" ADD CONSTRAINT "pay_backs_undone_by_users_id_fk" FOREIGN KEY ("undone_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_parts" ADD CONSTRAINT "payment_parts_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_parts" ADD CONSTRAINT "payment_parts_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_parts" ADD CONSTRAINT "payment_parts_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_parts" ADD CONSTRAINT "payment_parts_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_reversed_by_users_id_fk" FOREIGN KEY ("reversed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "given_reminders" ADD CONSTRAINT "given_reminders_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder_settings" ADD CONSTRAINT "reminder_settings_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_parent_id_parents_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."parents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parents" ADD CONSTRAINT "parents_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invitations_by_role" ON "invitations" USING btree ("institution_id","role","created_at");--> statement-breakpoint
CREATE INDEX "invitations_by_person" ON "invitations" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "invitations_by_membership" ON "invitations" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "memberships_by_user" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_by_role" ON "memberships" USING btree ("institution_id","role");--> statement-breakpoint
CREATE INDEX "memberships_by_person" ON "memberships" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "sign_ins_by_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_by_expiry" ON "sign_ins" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "charge_events_by_charge" ON "charge_events" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "charge_events_by_part" ON "charge_events" USING btree ("part_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_charge_per_group_month" ON "charges" USING btree ("student_id","monthly_group_id","key") WHERE "charges"."monthly_group_id" is not null;--> statement-breakpoint
CREATE INDEX "charges_by_lesson" ON "charges" USING btree ("plan_id",("origin" ->> 'lessonId'));--> statement-breakpoint
CREATE INDEX "charges_by_student" ON "charges" USING btree ("student_id","due_date");--> statement-breakpoint
CREATE INDEX "charges_by_due_date" ON "charges" USING btree ("institution_id","due_date","line_id","branch_id","amount_kurus","paid_kurus","voided_at");--> statement-breakpoint
CREATE INDEX "charges_unpaid" ON "charges" USING btree ("institution_id","due_date","line_id","student_id","branch_id","amount_kurus","paid_kurus","voided_at") WHERE "charges"."voided_at" is null and "charges"."paid_kurus" < "charges"."amount_kurus";--> statement-breakpoint
CREATE INDEX "charges_unpaid_by_student" ON "charges" USING btree ("student_id","due_date") WHERE "charges"."voided_at" is null and "charges"."paid_kurus" < "charges"."amount_kurus";--> statement-breakpoint
CREATE INDEX "charges_void" ON "charges" USING btree ("institution_id","due_date","line_id") WHERE "charges"."voided_at" is not null;--> statement-breakpoint
CREATE INDEX "place_plans_by_plan" ON "place_plans" USING btree ("plan_id","counted_at","uncovered");--> statement-breakpoint
CREATE INDEX "place_plans_unbilled" ON "place_plans" USING btree ("institution_id","free","counted_at") WHERE "place_plans"."counted_at" is not null and ("place_plans"."plan_id" is null or "place_plans"."uncovered");--> statement-breakpoint
CREATE INDEX "plans_by_student" ON "plans" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "plans_by_next_month" ON "plans" USING btree ("institution_id","next_month_on");--> statement-breakpoint
CREATE INDEX "card_orders_by_token" ON "card_orders" USING hash ("token");--> statement-breakpoint
CREATE INDEX "card_orders_open" ON "card_orders" USING btree ("ask_at") WHERE "card_orders"."ask_at" is not null;--> statement-breakpoint
CREATE INDEX "absences_by_teacher" ON "absences" USING btree ("teacher_id","last_day");--> statement-breakpoint
CREATE INDEX "closed_day_lessons_by_day" ON "closed_day_lessons" USING btree ("closed_day_id");--> statement-breakpoint
CREATE INDEX "closed_days_by_date" ON "closed_days" USING btree ("institution_id","last_day");--> statement-breakpoint
CREATE INDEX "archive_events_by_student" ON "archive_events" USING btree ("student_id","id");--> statement-breakpoint
CREATE INDEX "archive_events_by_document" ON "archive_events" USING btree ("document_id","id");--> statement-breakpoint
CREATE INDEX "documents_by_student" ON "documents" USING btree ("student_id","uploaded_at","id");--> statement-breakpoint
CREATE INDEX "documents_by_key" ON "documents" USING btree ("key_id");--> statement-breakpoint
CREATE INDEX "group_members_by_student" ON "group_members" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "groups_by_name" ON "groups" USING btree ("institution_id","name");--> statement-breakpoint
CREATE INDEX "groups_by_teacher" ON "groups" USING btree ("teacher_id");--> statement-breakpoint
CREATE INDEX "branches_by_institution" ON "branches" USING btree ("institution_id");--> statement-breakpoint
CREATE INDEX "rooms_by_branch" ON "rooms" USING btree ("branch_id");--> statement-breakpoint
CREATE INDEX "teachers_by_name" ON "teachers" USING btree ("institution_id","name");--> statement-breakpoint
CREATE INDEX "lessons_by_start" ON "lessons" USING btree ("institution_id","start","id","branch_id","teacher_id","status","duration_min");--> statement-breakpoint
CREATE INDEX "lessons_by_teacher" ON "lessons" USING btree ("teacher_id","start");--> statement-breakpoint
CREATE INDEX "lessons_still_scheduled" ON "lessons" USING btree ("institution_id","start","id","branch_id","duration_min") WHERE "lessons"."status" = 'scheduled';--> statement-breakpoint
CREATE INDEX "lessons_still_scheduled_by_teacher" ON "lessons" USING btree ("teacher_id","start") WHERE "lessons"."status" = 'scheduled';--> statement-breakpoint
CREATE INDEX "lessons_by_reason" ON "lessons" USING btree ("institution_id","cancel_reason") WHERE "lessons"."cancel_reason" <> '';--> statement-breakpoint
CREATE INDEX "lessons_with_reason_by_student" ON "lessons" USING btree ("student_id") WHERE "lessons"."cancel_reason" <> '';--> statement-breakpoint
CREATE INDEX "lessons_by_series" ON "lessons" USING btree ("series_id","series_week") WHERE "lessons"."series_id" is not null;--> statement-breakpoint
CREATE INDEX "lessons_by_group" ON "lessons" USING btree ("group_id","start") WHERE "lessons"."group_id" is not null;--> statement-breakpoint
CREATE INDEX "lessons_by_lost_lesson" ON "lessons" USING btree ("makeup_of_id") WHERE "lessons"."makeup_of_id" is not null;--> statement-breakpoint
CREATE INDEX "makeup_items_by_age" ON "makeup_items" USING btree ("institution_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "makeup_items_of_any_status" ON "makeup_items" USING btree ("institution_id","created_at","id");--> statement-breakpoint
CREATE INDEX "makeup_items_by_student" ON "makeup_items" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "makeup_items_by_new_lesson" ON "makeup_items" USING btree ("new_lesson_id");--> statement-breakpoint
CREATE INDEX "makeup_items_by_reason" ON "makeup_items" USING btree ("institution_id","reason") WHERE "makeup_items"."reason" <> '';--> statement-breakpoint
CREATE INDEX "makeup_items_by_closed_reason" ON "makeup_items" USING btree ("institution_id","closed_reason") WHERE "makeup_items"."closed_reason" <> '';--> statement-breakpoint
CREATE INDEX "places_by_student" ON "places" USING btree ("student_id","lesson_start","lesson_id");--> statement-breakpoint
CREATE INDEX "places_by_teacher" ON "places" USING btree ("lesson_teacher_id","student_id");--> statement-breakpoint
CREATE INDEX "marks_by_student" ON "places" USING btree ("student_id","lesson_start","lesson_branch_id","mark") WHERE "places"."mark" is not null and "places"."lesson_status" <> 'cancelled';--> statement-breakpoint
CREATE INDEX "marks_by_branch" ON "places" USING btree ("lesson_branch_id","lesson_start","mark") WHERE "places"."mark" is not null and "places"."lesson_status" <> 'cancelled';--> statement-breakpoint
CREATE INDEX "notifications_by_age" ON "notifications" USING btree ("membership_id","position");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("membership_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_by_student" ON "notifications" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "notifications_by_lesson" ON "notifications" USING btree ("lesson_id") WHERE "notifications"."lesson_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_by_payment" ON "notifications" USING btree ("payment_id") WHERE "notifications"."payment_id" is not null;--> statement-breakpoint
CREATE INDEX "sms_charges_by_charge" ON "sms_charges" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "sms_by_age" ON "sms_messages" USING btree ("institution_id","position");--> statement-breakpoint
CREATE INDEX "sms_by_status" ON "sms_messages" USING btree ("institution_id","status","position");--> statement-breakpoint
CREATE INDEX "sms_by_kind" ON "sms_messages" USING btree ("institution_id","kind","position");--> statement-breakpoint
CREATE INDEX "sms_by_parent" ON "sms_messages" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "sms_by_student" ON "sms_messages" USING gin ("student_ids");--> statement-breakpoint
CREATE INDEX "sms_waiting" ON "sms_messages" USING btree ("institution_id","next_try_at") WHERE "sms_messages"."next_try_at" is not null;--> statement-breakpoint
CREATE INDEX "sms_claimed" ON "sms_messages" USING btree ("claimed_at") WHERE "sms_messages"."claimed_at" is not null;--> statement-breakpoint
CREATE INDEX "pay_back_sources_by_part" ON "pay_back_sources" USING btree ("part_id");--> statement-breakpoint
CREATE INDEX "pay_backs_by_day" ON "pay_backs" USING btree ("institution_id","paid_on");--> statement-breakpoint
CREATE INDEX "pay_backs_by_student" ON "pay_backs" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "payment_parts_by_payment" ON "payment_parts" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "payment_parts_by_day" ON "payment_parts" USING btree ("institution_id","received_on","branch_id","amount_kurus","reversed","payment_id");--> statement-breakpoint
CREATE INDEX "payment_parts_by_student" ON "payment_parts" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "payment_parts_with_credit" ON "payment_parts" USING btree ("institution_id","student_id") WHERE "payment_parts"."credit_kurus" > 0;--> statement-breakpoint
CREATE INDEX "payments_by_time" ON "payments" USING btree ("institution_id","received_at","id");--> statement-breakpoint
CREATE INDEX "payments_under_way" ON "payments" USING btree ("institution_id","created_at") WHERE "payments"."status" = 'initiated';--> statement-breakpoint
CREATE INDEX "given_reminders_by_age" ON "given_reminders" USING btree ("given_at");--> statement-breakpoint
CREATE INDEX "answered_requests_by_age" ON "answered_requests" USING btree ("answered_at");--> statement-breakpoint
CREATE INDEX "parent_links_by_student" ON "parent_links" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "students_by_name" ON "students" USING btree ("institution_id","active","name","id");--> statement-breakpoint
CREATE VIEW "public"."takings" AS (
  select 'payment' as kind, part.payment_id as id, part.id as part_id, part.institution_id,
    part.branch_id, part.student_id, part.received_on as day, payment.received_at as at,
    payment.created_by as user_id, payment.method, part.amount_kurus as kurus, part.reversed as struck
  from payment_parts part left join payments payment on payment.id = part.payment_id
  where part.received_on is not null
  union all
  select 'pay_back', back.id, part.id, back.institution_id,
    part.branch_id, back.student_id, back.paid_on, back.paid_at,
    back.paid_by, back.method, -source.amount_kurus, back.undone_at is not null
  from pay_backs back
  join pay_back_sources source on source.pay_back_id = back.id
  join payment_parts part on part.id = source.part_id
);