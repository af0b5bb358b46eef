CREATE TABLE `bills` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lastOpId` text,
	`syncStatus` text DEFAULT 'synced' NOT NULL,
	`isRejected` integer DEFAULT false NOT NULL,
	`clinicId` text NOT NULL,
	`createdBy` text NOT NULL,
	`number` text NOT NULL,
	`draftNumber` text NOT NULL,
	`farmerId` text NOT NULL,
	`consultancyId` text,
	`issueDate` text NOT NULL,
	`dueDate` text NOT NULL,
	`discountType` text NOT NULL,
	`discountValue` text NOT NULL,
	`subtotal` integer NOT NULL,
	`total` integer NOT NULL,
	`paidAmount` integer NOT NULL,
	`status` text NOT NULL,
	`lines` text NOT NULL
);

CREATE INDEX `billsByFarmer` ON `bills` (`farmerId`,`issueDate`,`number`,`draftNumber`,`status`,`total`,`paidAmount`);
CREATE INDEX `billsByIssueDate` ON `bills` (`issueDate`,`number`);
CREATE INDEX `billsByStatus` ON `bills` (`status`,`issueDate`,`dueDate`,`total`,`paidAmount`,`farmerId`);
CREATE INDEX `billsByConsultancy` ON `bills` (`consultancyId`,`status`,`subtotal`) WHERE "bills"."consultancyId" is not null;
CREATE TABLE `clinics` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lastOpId` text,
	`syncStatus` text DEFAULT 'synced' NOT NULL,
	`isRejected` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`logoUrl` text,
	`address` text NOT NULL,
	`phone` text NOT NULL,
	`primaryColor` text NOT NULL,
	`currency` text NOT NULL,
	`billPrefix` text NOT NULL,
	`nextBillNo` integer NOT NULL,
	`reminderTemplate` text NOT NULL,
	`reminderTemplateMarathi` text NOT NULL,
	`reminderTemplateHindi` text NOT NULL,
	`upiId` text NOT NULL
);

CREATE TABLE `consultancies` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lastOpId` text,
	`syncStatus` text DEFAULT 'synced' NOT NULL,
	`isRejected` integer DEFAULT false NOT NULL,
	`farmerId` text NOT NULL,
	`cycleId` text,
	`createdBy` text NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text NOT NULL,
	`fee` integer NOT NULL,
	`visitsIncluded` integer,
	`status` text NOT NULL,
	`notes` text NOT NULL
);

CREATE INDEX `consultanciesByFarmer` ON `consultancies` (`farmerId`,`status`);
CREATE INDEX `consultanciesByStatus` ON `consultancies` (`status`,`endDate`,`startDate`);
CREATE TABLE `draftPhotos` (
	`mediaKey` text PRIMARY KEY NOT NULL,
	`draftKey` text NOT NULL
);

CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`value` text NOT NULL
);

CREATE TABLE `farmerShares` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lastOpId` text,
	`syncStatus` text DEFAULT 'synced' NOT NULL,
	`isRejected` integer DEFAULT false NOT NULL,
	`farmerId` text NOT NULL,
	`memberId` text NOT NULL
);

CREATE INDEX `farmerSharesByFarmer` ON `farmerShares` (`farmerId`,`memberId`);
CREATE TABLE `farmers` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lastOpId` text,
	`syncStatus` text DEFAULT 'synced' NOT NULL,
	`isRejected` integer DEFAULT false NOT NULL,
	`clinicId` text NOT NULL,
	`createdBy` text NOT NULL,
	`name` text NOT NULL,
	`phone` text NOT NULL,
	`village` text NOT NULL,
	`crop` text NOT NULL,
	`areaAcres` text,
	`treeCount` integer,
	`notes` text NOT NULL,
	`archived` integer NOT NULL,
	`language` text,
	`plotName` text NOT NULL,
	`plotGroupId` text,
	`lastRemindedAt` text,
	`searchText` text NOT NULL,
	`sortKey` text NOT NULL
);

CREATE INDEX `farmersByName` ON `farmers` (`archived`,`sortKey`,`id`,`searchText`);
CREATE INDEX `farmersByPhone` ON `farmers` (`phone`);
CREATE INDEX `farmersByPlotGroup` ON `farmers` (`plotGroupId`);
CREATE TABLE `losingVersions` (
	`opId` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`lostAt` text NOT NULL,
	`isDelete` integer NOT NULL,
	`isDismissed` integer DEFAULT false NOT NULL,
	`record` text NOT NULL
);

CREATE TABLE `mediaTransfers` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`queuedAt` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`retryTime` integer,
	`isRejected` integer DEFAULT false NOT NULL,
	`lastError` text,
	`mediaKey` text NOT NULL,
	`kind` text NOT NULL,
	`visitId` text
);

CREATE UNIQUE INDEX `mediaTransfers_mediaKey_unique` ON `mediaTransfers` (`mediaKey`);
CREATE INDEX `mediaTransfersByVisit` ON `mediaTransfers` (`visitId`);
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lastOpId` text,
	`syncStatus` text DEFAULT 'synced' NOT NULL,
	`isRejected` integer DEFAULT false NOT NULL,
	`clinicId` text NOT NULL,
	`authUid` text NOT NULL,
	`name` text NOT NULL,
	`email` text NOT NULL,
	`role` text NOT NULL,
	`active` integer NOT NULL
);

CREATE TABLE `missingFarmers` (
	`farmerId` text PRIMARY KEY NOT NULL
);

CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lastOpId` text,
	`syncStatus` text DEFAULT 'synced' NOT NULL,
	`isRejected` integer DEFAULT false NOT NULL,
	`billId` text NOT NULL,
	`amount` integer NOT NULL,
	`paidOn` text NOT NULL,
	`method` text NOT NULL,
	`reference` text NOT NULL,
	`recordedBy` text NOT NULL,
	`receiptId` text
);

CREATE INDEX `paymentsByBill` ON `payments` (`billId`,`isRejected`,`amount`);
CREATE INDEX `paymentsByDate` ON `payments` (`paidOn`,`isRejected`,`amount`);
CREATE INDEX `paymentsByReceipt` ON `payments` (`receiptId`) WHERE "payments"."receiptId" is not null;
CREATE TABLE `productTypes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lastOpId` text,
	`syncStatus` text DEFAULT 'synced' NOT NULL,
	`isRejected` integer DEFAULT false NOT NULL,
	`clinicId` text NOT NULL,
	`name` text NOT NULL,
	`active` integer NOT NULL,
	`searchText` text NOT NULL
);

CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lastOpId` text,
	`syncStatus` text DEFAULT 'synced' NOT NULL,
	`isRejected` integer DEFAULT false NOT NULL,
	`typeId` text NOT NULL,
	`name` text NOT NULL,
	`active` integer NOT NULL,
	`searchText` text NOT NULL
);

CREATE INDEX `productsByType` ON `products` (`typeId`);
CREATE TABLE `scheduleTemplates` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lastOpId` text,
	`syncStatus` text DEFAULT 'synced' NOT NULL,
	`isRejected` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`crop` text NOT NULL,
	`anchorType` text NOT NULL,
	`ownerId` text,
	`searchText` text NOT NULL,
	`lines` text NOT NULL,
	`instructions` text NOT NULL
);

CREATE TABLE `seasonCycles` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lastOpId` text,
	`syncStatus` text DEFAULT 'synced' NOT NULL,
	`isRejected` integer DEFAULT false NOT NULL,
	`farmerId` text NOT NULL,
	`label` text NOT NULL,
	`crop` text NOT NULL,
	`anchorType` text NOT NULL,
	`defoliationDate` text NOT NULL,
	`expectedHarvestDate` text,
	`status` text NOT NULL
);

CREATE INDEX `seasonCyclesByFarmer` ON `seasonCycles` (`farmerId`,`status`);
CREATE INDEX `seasonCyclesByStatus` ON `seasonCycles` (`status`,`farmerId`);
CREATE TABLE `serverCopies` (
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`deletedWithId` text,
	`record` text,
	PRIMARY KEY(`entity`, `entityId`)
);

CREATE INDEX `serverCopiesByDeletedOwner` ON `serverCopies` (`deletedWithId`);
CREATE TABLE `subProducts` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lastOpId` text,
	`syncStatus` text DEFAULT 'synced' NOT NULL,
	`isRejected` integer DEFAULT false NOT NULL,
	`productId` text NOT NULL,
	`name` text NOT NULL,
	`active` integer NOT NULL,
	`preHarvestIntervals` text NOT NULL,
	`searchText` text NOT NULL
);

CREATE INDEX `subProductsByProduct` ON `subProducts` (`productId`);
CREATE TABLE `syncOps` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`queuedAt` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`retryTime` integer,
	`isRejected` integer DEFAULT false NOT NULL,
	`lastError` text,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`kind` text NOT NULL,
	`updatedAt` text NOT NULL,
	`baseOpId` text,
	`parentIds` text NOT NULL,
	`payload` text NOT NULL,
	`record` text NOT NULL
);

CREATE UNIQUE INDEX `syncOps_id_unique` ON `syncOps` (`id`);
CREATE INDEX `syncOpsByRecord` ON `syncOps` (`entityId`);
CREATE TABLE `syncValues` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);

CREATE TABLE `undeliveredRecords` (
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	PRIMARY KEY(`entity`, `entityId`)
);

CREATE TABLE `variants` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lastOpId` text,
	`syncStatus` text DEFAULT 'synced' NOT NULL,
	`isRejected` integer DEFAULT false NOT NULL,
	`subProductId` text NOT NULL,
	`label` text NOT NULL,
	`packSize` text NOT NULL,
	`price` integer,
	`active` integer NOT NULL,
	`searchText` text NOT NULL
);

CREATE INDEX `variantsBySubProduct` ON `variants` (`subProductId`);
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lastOpId` text,
	`syncStatus` text DEFAULT 'synced' NOT NULL,
	`isRejected` integer DEFAULT false NOT NULL,
	`farmerId` text NOT NULL,
	`consultancyId` text,
	`cycleId` text,
	`memberId` text NOT NULL,
	`scheduledAt` text NOT NULL,
	`status` text NOT NULL,
	`visitType` text NOT NULL,
	`treatedAreaAcres` text,
	`treatedTreeCount` integer,
	`pdfGeneratedAt` text,
	`revisedAt` text,
	`scheduleEndDate` text,
	`photoKeys` text NOT NULL,
	`waterVolumes` text NOT NULL,
	`observations` text NOT NULL,
	`instructions` text NOT NULL,
	`lines` text NOT NULL
);

CREATE INDEX `visitsByFarmer` ON `visits` (`farmerId`,`scheduledAt`,`status`,`scheduleEndDate`);
CREATE INDEX `visitsByTime` ON `visits` (`scheduledAt`,`status`,`visitType`,`memberId`);
CREATE INDEX `visitsByConsultancy` ON `visits` (`consultancyId`,`scheduledAt`) WHERE "visits"."consultancyId" is not null;