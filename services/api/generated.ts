import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSyncState: build.mutation<GetSyncStateApiResponse, GetSyncStateApiArg>({
      query: () => ({ url: `/sync`, method: "GET" }),
    }),
    listPantryItems: build.mutation<
      ListPantryItemsApiResponse,
      ListPantryItemsApiArg
    >({
      query: (queryArg) => ({
        url: `/pantries/${encodeURIComponent(String(queryArg.containerId))}/items`,
        method: "GET",
        params: {
          since: queryArg.since,
        },
      }),
    }),
    putPantryItem: build.mutation<
      PutPantryItemApiResponse,
      PutPantryItemApiArg
    >({
      query: (queryArg) => ({
        url: `/pantries/${encodeURIComponent(String(queryArg.containerId))}/items/${encodeURIComponent(String(queryArg.itemId))}`,
        method: "PUT",
        body: queryArg.pantryItemInput,
      }),
    }),
    deletePantryItem: build.mutation<
      DeletePantryItemApiResponse,
      DeletePantryItemApiArg
    >({
      query: (queryArg) => ({
        url: `/pantries/${encodeURIComponent(String(queryArg.containerId))}/items/${encodeURIComponent(String(queryArg.itemId))}`,
        method: "DELETE",
        params: {
          updatedAt: queryArg.updatedAt,
        },
      }),
    }),
    listListItems: build.mutation<
      ListListItemsApiResponse,
      ListListItemsApiArg
    >({
      query: (queryArg) => ({
        url: `/lists/${encodeURIComponent(String(queryArg.containerId))}/items`,
        method: "GET",
        params: {
          since: queryArg.since,
        },
      }),
    }),
    putListItem: build.mutation<PutListItemApiResponse, PutListItemApiArg>({
      query: (queryArg) => ({
        url: `/lists/${encodeURIComponent(String(queryArg.containerId))}/items/${encodeURIComponent(String(queryArg.itemId))}`,
        method: "PUT",
        body: queryArg.listItemInput,
      }),
    }),
    deleteListItem: build.mutation<
      DeleteListItemApiResponse,
      DeleteListItemApiArg
    >({
      query: (queryArg) => ({
        url: `/lists/${encodeURIComponent(String(queryArg.containerId))}/items/${encodeURIComponent(String(queryArg.itemId))}`,
        method: "DELETE",
        params: {
          updatedAt: queryArg.updatedAt,
        },
      }),
    }),
    createList: build.mutation<CreateListApiResponse, CreateListApiArg>({
      query: (queryArg) => ({
        url: `/lists`,
        method: "POST",
        body: queryArg.listInput,
      }),
    }),
    joinList: build.mutation<JoinListApiResponse, JoinListApiArg>({
      query: (queryArg) => ({
        url: `/lists/join`,
        method: "POST",
        body: queryArg.joinRequest,
      }),
    }),
    renameList: build.mutation<RenameListApiResponse, RenameListApiArg>({
      query: (queryArg) => ({
        url: `/lists/${encodeURIComponent(String(queryArg.containerId))}`,
        method: "PATCH",
        body: queryArg.listInput,
      }),
    }),
    deleteList: build.mutation<DeleteListApiResponse, DeleteListApiArg>({
      query: (queryArg) => ({
        url: `/lists/${encodeURIComponent(String(queryArg.containerId))}`,
        method: "DELETE",
      }),
    }),
    shareList: build.mutation<ShareListApiResponse, ShareListApiArg>({
      query: (queryArg) => ({
        url: `/lists/${encodeURIComponent(String(queryArg.containerId))}/invite`,
        method: "POST",
      }),
    }),
    regenerateListCode: build.mutation<
      RegenerateListCodeApiResponse,
      RegenerateListCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/lists/${encodeURIComponent(String(queryArg.containerId))}/invite/regenerate`,
        method: "POST",
      }),
    }),
    sendListInvite: build.mutation<
      SendListInviteApiResponse,
      SendListInviteApiArg
    >({
      query: (queryArg) => ({
        url: `/lists/${encodeURIComponent(String(queryArg.containerId))}/invite/email`,
        method: "POST",
        body: queryArg.inviteMailRequest,
      }),
    }),
    getListMembers: build.query<
      GetListMembersApiResponse,
      GetListMembersApiArg
    >({
      query: (queryArg) => ({
        url: `/lists/${encodeURIComponent(String(queryArg.containerId))}/members`,
      }),
    }),
    removeListMember: build.mutation<
      RemoveListMemberApiResponse,
      RemoveListMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/lists/${encodeURIComponent(String(queryArg.containerId))}/members/${encodeURIComponent(String(queryArg.uid))}`,
        method: "DELETE",
      }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({
        url: `/auth/signup`,
        method: "POST",
        body: queryArg.signUpRequest,
      }),
    }),
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: (queryArg) => ({
        url: `/auth/login`,
        method: "POST",
        body: queryArg.logInRequest,
      }),
    }),
    signInWithApple: build.mutation<
      SignInWithAppleApiResponse,
      SignInWithAppleApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/apple`,
        method: "POST",
        body: queryArg.appleSignInRequest,
      }),
    }),
    signInWithGoogle: build.mutation<
      SignInWithGoogleApiResponse,
      SignInWithGoogleApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/google`,
        method: "POST",
        body: queryArg.googleSignInRequest,
      }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: () => ({ url: `/auth/logout`, method: "POST" }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset`,
        method: "POST",
        body: queryArg.passwordResetRequest,
      }),
    }),
    resetPassword: build.mutation<
      ResetPasswordApiResponse,
      ResetPasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset/confirm`,
        method: "POST",
        body: queryArg.passwordResetConfirmation,
      }),
    }),
    updateProfile: build.mutation<
      UpdateProfileApiResponse,
      UpdateProfileApiArg
    >({
      query: (queryArg) => ({
        url: `/profile`,
        method: "PATCH",
        body: queryArg.profileUpdate,
      }),
    }),
    sendVerificationCode: build.mutation<
      SendVerificationCodeApiResponse,
      SendVerificationCodeApiArg
    >({
      query: () => ({ url: `/account/email-verification`, method: "POST" }),
    }),
    verifyEmail: build.mutation<VerifyEmailApiResponse, VerifyEmailApiArg>({
      query: (queryArg) => ({
        url: `/account/email-verification/confirm`,
        method: "POST",
        body: queryArg.emailVerification,
      }),
    }),
    exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
      query: () => ({ url: `/account/export` }),
    }),
    listIdentityProviders: build.query<
      ListIdentityProvidersApiResponse,
      ListIdentityProvidersApiArg
    >({
      query: () => ({ url: `/account/identity-providers` }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/account`,
        method: "DELETE",
        body: queryArg.body,
      }),
    }),
    getFamily: build.query<GetFamilyApiResponse, GetFamilyApiArg>({
      query: () => ({ url: `/family` }),
    }),
    createFamily: build.mutation<CreateFamilyApiResponse, CreateFamilyApiArg>({
      query: (queryArg) => ({
        url: `/family`,
        method: "POST",
        body: queryArg.createFamilyRequest,
      }),
    }),
    endFamily: build.mutation<EndFamilyApiResponse, EndFamilyApiArg>({
      query: () => ({ url: `/family`, method: "DELETE" }),
    }),
    joinFamily: build.mutation<JoinFamilyApiResponse, JoinFamilyApiArg>({
      query: (queryArg) => ({
        url: `/family/join`,
        method: "POST",
        body: queryArg.joinFamilyRequest,
      }),
    }),
    regenerateFamilyCode: build.mutation<
      RegenerateFamilyCodeApiResponse,
      RegenerateFamilyCodeApiArg
    >({
      query: () => ({ url: `/family/invite/regenerate`, method: "POST" }),
    }),
    sendFamilyInvite: build.mutation<
      SendFamilyInviteApiResponse,
      SendFamilyInviteApiArg
    >({
      query: (queryArg) => ({
        url: `/family/invite/email`,
        method: "POST",
        body: queryArg.inviteMailRequest,
      }),
    }),
    removeFamilyMember: build.mutation<
      RemoveFamilyMemberApiResponse,
      RemoveFamilyMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/family/members/${encodeURIComponent(String(queryArg.uid))}`,
        method: "DELETE",
      }),
    }),
    getSubscription: build.query<
      GetSubscriptionApiResponse,
      GetSubscriptionApiArg
    >({
      query: () => ({ url: `/subscription` }),
    }),
    submitPurchase: build.mutation<
      SubmitPurchaseApiResponse,
      SubmitPurchaseApiArg
    >({
      query: (queryArg) => ({
        url: `/subscription/purchases`,
        method: "POST",
        body: queryArg.purchaseRequest,
      }),
    }),
    getCatalog: build.mutation<GetCatalogApiResponse, GetCatalogApiArg>({
      query: () => ({ url: `/catalog`, method: "GET" }),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: (queryArg) => ({
        url: `/media`,
        method: "POST",
        body: queryArg.bodyUploadMedia,
      }),
    }),
    listScanJobs: build.query<ListScanJobsApiResponse, ListScanJobsApiArg>({
      query: () => ({ url: `/scan-jobs` }),
    }),
    createScanJob: build.mutation<
      CreateScanJobApiResponse,
      CreateScanJobApiArg
    >({
      query: (queryArg) => ({
        url: `/scan-jobs`,
        method: "POST",
        body: queryArg.scanJobInput,
      }),
    }),
    getScanJob: build.query<GetScanJobApiResponse, GetScanJobApiArg>({
      query: (queryArg) => ({
        url: `/scan-jobs/${encodeURIComponent(String(queryArg.jobId))}`,
      }),
    }),
    dismissScanJob: build.mutation<
      DismissScanJobApiResponse,
      DismissScanJobApiArg
    >({
      query: (queryArg) => ({
        url: `/scan-jobs/${encodeURIComponent(String(queryArg.jobId))}`,
        method: "DELETE",
      }),
    }),
    retryScanJob: build.mutation<RetryScanJobApiResponse, RetryScanJobApiArg>({
      query: (queryArg) => ({
        url: `/scan-jobs/${encodeURIComponent(String(queryArg.jobId))}/retry`,
        method: "POST",
      }),
    }),
    getProduct: build.query<GetProductApiResponse, GetProductApiArg>({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.code))}`,
      }),
    }),
    parseBarcode: build.query<ParseBarcodeApiResponse, ParseBarcodeApiArg>({
      query: (queryArg) => ({
        url: `/barcodes/${encodeURIComponent(String(queryArg.code))}`,
      }),
    }),
    listRecipes: build.query<ListRecipesApiResponse, ListRecipesApiArg>({
      query: (queryArg) => ({
        url: `/recipes`,
        params: {
          today: queryArg.today,
        },
      }),
    }),
    setRecipeSaved: build.mutation<
      SetRecipeSavedApiResponse,
      SetRecipeSavedApiArg
    >({
      query: (queryArg) => ({
        url: `/recipes/${encodeURIComponent(String(queryArg.recipeId))}/saved`,
        method: "PUT",
        body: queryArg.savedStateInput,
      }),
    }),
    listRecipeDeductions: build.query<
      ListRecipeDeductionsApiResponse,
      ListRecipeDeductionsApiArg
    >({
      query: (queryArg) => ({
        url: `/recipes/${encodeURIComponent(String(queryArg.recipeId))}/deductions`,
        params: {
          today: queryArg.today,
          servings: queryArg.servings,
        },
      }),
    }),
    listRecipePurchases: build.query<
      ListRecipePurchasesApiResponse,
      ListRecipePurchasesApiArg
    >({
      query: (queryArg) => ({
        url: `/recipes/${encodeURIComponent(String(queryArg.recipeId))}/purchases`,
        params: {
          today: queryArg.today,
          servings: queryArg.servings,
        },
      }),
    }),
    startRecipeRun: build.mutation<
      StartRecipeRunApiResponse,
      StartRecipeRunApiArg
    >({
      query: (queryArg) => ({
        url: `/recipe-runs`,
        method: "POST",
        body: queryArg.recipeRunInput,
      }),
    }),
    getRecipeRun: build.query<GetRecipeRunApiResponse, GetRecipeRunApiArg>({
      query: (queryArg) => ({
        url: `/recipe-runs/${encodeURIComponent(String(queryArg.runId))}`,
      }),
    }),
    getFoodsToAvoid: build.query<
      GetFoodsToAvoidApiResponse,
      GetFoodsToAvoidApiArg
    >({
      query: () => ({ url: `/foods-to-avoid` }),
    }),
    setFoodsToAvoid: build.mutation<
      SetFoodsToAvoidApiResponse,
      SetFoodsToAvoidApiArg
    >({
      query: (queryArg) => ({
        url: `/foods-to-avoid`,
        method: "PUT",
        body: queryArg.foodsToAvoidInput,
      }),
    }),
    listCheckups: build.query<ListCheckupsApiResponse, ListCheckupsApiArg>({
      query: () => ({ url: `/checkups` }),
    }),
    putCheckup: build.mutation<PutCheckupApiResponse, PutCheckupApiArg>({
      query: (queryArg) => ({
        url: `/checkups/${encodeURIComponent(String(queryArg.checkupId))}`,
        method: "PUT",
        body: queryArg.checkupInput,
      }),
    }),
    deleteCheckup: build.mutation<
      DeleteCheckupApiResponse,
      DeleteCheckupApiArg
    >({
      query: (queryArg) => ({
        url: `/checkups/${encodeURIComponent(String(queryArg.checkupId))}`,
        method: "DELETE",
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetSyncStateApiResponse =
  /** status 200 Successful Response */ SyncState;
export type GetSyncStateApiArg = void;
export type ListPantryItemsApiResponse =
  /** status 200 Successful Response */ PantryItemPage;
export type ListPantryItemsApiArg = {
  containerId: string;
  since?: number;
};
export type PutPantryItemApiResponse =
  /** status 200 Successful Response */ PantryItemRecord;
export type PutPantryItemApiArg = {
  containerId: string;
  itemId: string;
  pantryItemInput: PantryItemInput;
};
export type DeletePantryItemApiResponse =
  /** status 200 Successful Response */ PantryItemRecord;
export type DeletePantryItemApiArg = {
  containerId: string;
  itemId: string;
  /** When the user deleted the item. A read-only family accepts earlier deletes. */
  updatedAt?: string | null;
};
export type ListListItemsApiResponse =
  /** status 200 Successful Response */ ListItemPage;
export type ListListItemsApiArg = {
  containerId: string;
  since?: number;
};
export type PutListItemApiResponse =
  /** status 200 Successful Response */ ListItemRecord;
export type PutListItemApiArg = {
  containerId: string;
  itemId: string;
  listItemInput: ListItemInput;
};
export type DeleteListItemApiResponse =
  /** status 200 Successful Response */ ListItemRecord;
export type DeleteListItemApiArg = {
  containerId: string;
  itemId: string;
  /** When the user deleted the item. A read-only family accepts earlier deletes. */
  updatedAt?: string | null;
};
export type CreateListApiResponse =
  /** status 201 Successful Response */ ContainerSummary;
export type CreateListApiArg = {
  listInput: ListInput;
};
export type JoinListApiResponse =
  /** status 200 Successful Response */ ContainerSummary;
export type JoinListApiArg = {
  joinRequest: JoinRequest;
};
export type RenameListApiResponse =
  /** status 200 Successful Response */ ContainerSummary;
export type RenameListApiArg = {
  containerId: string;
  listInput: ListInput;
};
export type DeleteListApiResponse = unknown;
export type DeleteListApiArg = {
  containerId: string;
};
export type ShareListApiResponse = /** status 200 Successful Response */ Invite;
export type ShareListApiArg = {
  containerId: string;
};
export type RegenerateListCodeApiResponse =
  /** status 200 Successful Response */ Invite;
export type RegenerateListCodeApiArg = {
  containerId: string;
};
export type SendListInviteApiResponse = unknown;
export type SendListInviteApiArg = {
  containerId: string;
  inviteMailRequest: InviteMailRequest;
};
export type GetListMembersApiResponse =
  /** status 200 Successful Response */ ListMember[];
export type GetListMembersApiArg = {
  containerId: string;
};
export type RemoveListMemberApiResponse = unknown;
export type RemoveListMemberApiArg = {
  containerId: string;
  uid: string;
};
export type SignUpApiResponse =
  /** status 201 Successful Response */ AuthResponse;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type LogInApiResponse =
  /** status 200 Successful Response */ AuthResponse;
export type LogInApiArg = {
  logInRequest: LogInRequest;
};
export type SignInWithAppleApiResponse =
  /** status 200 Successful Response */ AuthResponse;
export type SignInWithAppleApiArg = {
  appleSignInRequest: AppleSignInRequest;
};
export type SignInWithGoogleApiResponse =
  /** status 200 Successful Response */ AuthResponse;
export type SignInWithGoogleApiArg = {
  googleSignInRequest: GoogleSignInRequest;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ResetPasswordApiResponse =
  /** status 200 Successful Response */ AuthResponse;
export type ResetPasswordApiArg = {
  passwordResetConfirmation: PasswordResetConfirmation;
};
export type UpdateProfileApiResponse =
  /** status 200 Successful Response */ Profile;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type SendVerificationCodeApiResponse = unknown;
export type SendVerificationCodeApiArg = void;
export type VerifyEmailApiResponse =
  /** status 200 Successful Response */ Profile;
export type VerifyEmailApiArg = {
  emailVerification: EmailVerification;
};
export type ExportAccountApiResponse =
  /** status 200 Successful Response */ AccountExport;
export type ExportAccountApiArg = void;
export type ListIdentityProvidersApiResponse =
  /** status 200 Successful Response */ IdentityProvider[];
export type ListIdentityProvidersApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  body: AccountDeletion | null;
};
export type GetFamilyApiResponse =
  /** status 200 Successful Response */ FamilyDetails;
export type GetFamilyApiArg = void;
export type CreateFamilyApiResponse =
  /** status 201 Successful Response */ FamilyDetails;
export type CreateFamilyApiArg = {
  createFamilyRequest: CreateFamilyRequest;
};
export type EndFamilyApiResponse = unknown;
export type EndFamilyApiArg = void;
export type JoinFamilyApiResponse =
  /** status 200 Successful Response */ FamilyDetails;
export type JoinFamilyApiArg = {
  joinFamilyRequest: JoinFamilyRequest;
};
export type RegenerateFamilyCodeApiResponse =
  /** status 200 Successful Response */ Invite;
export type RegenerateFamilyCodeApiArg = void;
export type SendFamilyInviteApiResponse = unknown;
export type SendFamilyInviteApiArg = {
  inviteMailRequest: InviteMailRequest;
};
export type RemoveFamilyMemberApiResponse = unknown;
export type RemoveFamilyMemberApiArg = {
  uid: string;
};
export type GetSubscriptionApiResponse =
  /** status 200 Successful Response */ SubscriptionStatus;
export type GetSubscriptionApiArg = void;
export type SubmitPurchaseApiResponse =
  /** status 200 Successful Response */ SubscriptionStatus;
export type SubmitPurchaseApiArg = {
  purchaseRequest: PurchaseRequest;
};
export type GetCatalogApiResponse =
  /** status 200 Successful Response */ Catalog;
export type GetCatalogApiArg = void;
export type UploadMediaApiResponse =
  /** status 201 Successful Response */ UploadedMedia;
export type UploadMediaApiArg = {
  bodyUploadMedia: BodyUploadMedia;
};
export type ListScanJobsApiResponse =
  /** status 200 Successful Response */ ScanJob[];
export type ListScanJobsApiArg = void;
export type CreateScanJobApiResponse =
  /** status 201 Successful Response */ ScanJob;
export type CreateScanJobApiArg = {
  scanJobInput: ScanJobInput;
};
export type GetScanJobApiResponse =
  /** status 200 Successful Response */ ScanJob;
export type GetScanJobApiArg = {
  jobId: string;
};
export type DismissScanJobApiResponse = unknown;
export type DismissScanJobApiArg = {
  jobId: string;
};
export type RetryScanJobApiResponse =
  /** status 200 Successful Response */ ScanJob;
export type RetryScanJobApiArg = {
  jobId: string;
};
export type GetProductApiResponse =
  /** status 200 Successful Response */ Product;
export type GetProductApiArg = {
  code: string;
};
export type ParseBarcodeApiResponse =
  /** status 200 Successful Response */ BarcodeContents;
export type ParseBarcodeApiArg = {
  code: string;
};
export type ListRecipesApiResponse =
  /** status 200 Successful Response */ RecipeCollection;
export type ListRecipesApiArg = {
  /** The date on the phone, which decides what is expired. */
  today: string;
};
export type SetRecipeSavedApiResponse = unknown;
export type SetRecipeSavedApiArg = {
  recipeId: string;
  savedStateInput: SavedStateInput;
};
export type ListRecipeDeductionsApiResponse =
  /** status 200 Successful Response */ ProposedDeduction[];
export type ListRecipeDeductionsApiArg = {
  recipeId: string;
  /** The date on the phone, which decides what is expired. */
  today: string;
  servings: number;
};
export type ListRecipePurchasesApiResponse =
  /** status 200 Successful Response */ ProposedPurchase[];
export type ListRecipePurchasesApiArg = {
  recipeId: string;
  /** The date on the phone, which decides what is expired. */
  today: string;
  servings: number;
};
export type StartRecipeRunApiResponse =
  /** status 200 Successful Response */ RecipeRun;
export type StartRecipeRunApiArg = {
  recipeRunInput: RecipeRunInput;
};
export type GetRecipeRunApiResponse =
  /** status 200 Successful Response */ RecipeRun;
export type GetRecipeRunApiArg = {
  runId: string;
};
export type GetFoodsToAvoidApiResponse =
  /** status 200 Successful Response */ FoodsToAvoid;
export type GetFoodsToAvoidApiArg = void;
export type SetFoodsToAvoidApiResponse =
  /** status 200 Successful Response */ FoodsToAvoid;
export type SetFoodsToAvoidApiArg = {
  foodsToAvoidInput: FoodsToAvoidInput;
};
export type ListCheckupsApiResponse =
  /** status 200 Successful Response */ Checkup[];
export type ListCheckupsApiArg = void;
export type PutCheckupApiResponse =
  /** status 200 Successful Response */ Checkup;
export type PutCheckupApiArg = {
  checkupId: string;
  checkupInput: CheckupInput;
};
export type DeleteCheckupApiResponse = unknown;
export type DeleteCheckupApiArg = {
  checkupId: string;
};
export type Language = "ja" | "en" | "zh" | "fr" | "ko";
export type Tier = "free" | "premium" | "family";
export type Profile = {
  uid: string;
  email: string;
  emailVerified: boolean;
  displayName: string;
  language: Language;
  reminderDays: 1 | 3 | 7;
  notificationsOn: boolean;
  tier: Tier;
  familyId: string | null;
  createdAt: string;
};
export type Entitlements = {
  hasPremium: boolean;
  scansLeft: number | null;
  scanLimit: number | null;
  recipesLeft: number | null;
  recipeLimit: number | null;
};
export type ContainerKind = "pantry" | "list";
export type OwnerType = "user" | "family";
export type Member = {
  uid: string;
  displayName: string;
};
export type ContainerSummary = {
  id: string;
  kind: ContainerKind;
  name: string | null;
  ownerType: OwnerType;
  ownerId: string;
  revision: number;
  readOnlyUntil: string | null;
  members: Member[];
};
export type SyncState = {
  profile: Profile;
  entitlements: Entitlements;
  containers: ContainerSummary[];
  pantryId: string;
  defaultListId: string;
  catalogVersion: string;
};
export type ErrorCode =
  | "validation_failed"
  | "unauthorized"
  | "forbidden"
  | "not_found"
  | "request_too_large"
  | "rate_limited"
  | "server_error"
  | "invalid_credentials"
  | "email_taken"
  | "invalid_code"
  | "invalid_identity_token"
  | "password_sign_in_required"
  | "ownership_unproven"
  | "read_only"
  | "clock_ahead"
  | "container_full"
  | "code_not_found"
  | "too_many_lists"
  | "too_many_guests"
  | "family_full"
  | "family_inactive"
  | "already_in_family"
  | "allowance_exhausted"
  | "premium_required"
  | "family_plan_required"
  | "purchases_unavailable"
  | "invalid_purchase"
  | "purchase_already_used"
  | "file_too_large"
  | "too_many_pixels"
  | "too_many_pages"
  | "unsupported_file"
  | "corrupt_file"
  | "encrypted_pdf"
  | "recognition_failed";
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  fields: string[];
};
export type ItemStatus = "active" | "used" | "discarded";
export type Unit =
  | "piece"
  | "pack"
  | "bag"
  | "bottle"
  | "can"
  | "jar"
  | "box"
  | "bunch"
  | "loaf"
  | "slice"
  | "g"
  | "kg"
  | "oz"
  | "lb"
  | "ml"
  | "l";
export type Location = "fridge" | "freezer" | "pantry" | "other";
export type ItemSource = "manual" | "receipt" | "fridge" | "barcode" | "voice";
export type PantryItem = {
  id: string;
  name: string;
  foodId: string | null;
  status: ItemStatus;
  quantity: number;
  unit: Unit;
  location: Location;
  expiryDate: string | null;
  isExpiryEstimated: boolean;
  purchaseDate: string;
  archiveDate: string | null;
  barcode: string | null;
  source: ItemSource;
  addedBy: string | null;
  updatedAt: string;
};
export type PantryItemRecord = {
  id: string;
  revision: number;
  item: PantryItem | null;
};
export type PantryItemPage = {
  records: PantryItemRecord[];
  cursor: number;
  hasMore: boolean;
};
export type PantryItemInput = {
  updatedAt: string;
  name: string;
  foodId: string | null;
  status: ItemStatus;
  quantity: number;
  unit: Unit;
  location: Location;
  expiryDate: string | null;
  isExpiryEstimated: boolean;
  purchaseDate: string;
  archiveDate: string | null;
  barcode: string | null;
  source: ItemSource;
};
export type ListItem = {
  id: string;
  name: string;
  foodId: string | null;
  quantity: number | null;
  unit: Unit | null;
  checked: boolean;
  fromRecipeId: string | null;
  fromRecipeTitle: string | null;
  addedBy: string | null;
  updatedAt: string;
};
export type ListItemRecord = {
  id: string;
  revision: number;
  item: ListItem | null;
};
export type ListItemPage = {
  records: ListItemRecord[];
  cursor: number;
  hasMore: boolean;
};
export type ListItemInput = {
  updatedAt: string;
  name: string;
  foodId: string | null;
  quantity: number | null;
  unit: Unit | null;
  checked: boolean;
  fromRecipeId: string | null;
  fromRecipeTitle: string | null;
};
export type ListInput = {
  name: string;
};
export type JoinRequest = {
  /** As typed: case, spaces and dashes are ignored. */
  code: string;
};
export type Invite = {
  code: string;
};
export type InviteMailRequest = {
  email: string;
};
export type ListMember = {
  uid: string;
  displayName: string;
  isGuest: boolean;
  joinedAt: string;
};
export type AuthResponse = {
  token: string;
  /** Set while the email is unverified. Keep it after sign-out, for a reset. */
  deviceToken: string | null;
  profile: Profile;
};
export type SignUpRequest = {
  email: string;
  password: string;
  displayName: string;
  language: Language;
};
export type LogInRequest = {
  email: string;
  password: string;
};
export type AppleSignInRequest = {
  identityToken: string;
  displayName?: string | null;
  language: Language;
  /** The nonce before hashing. */
  nonce: string;
};
export type GoogleSignInRequest = {
  identityToken: string;
  displayName?: string | null;
  language: Language;
  nonce?: string | null;
};
export type PasswordResetRequest = {
  email: string;
};
export type PasswordResetConfirmation = {
  email: string;
  code: string;
  password: string;
  /** Those that this phone received, for any account. */
  deviceTokens?: string[];
  /** Lets the reset end an unverified account's sharing and delete its checkups. */
  acceptDataLoss?: boolean;
};
export type ProfileUpdate = {
  displayName?: string | null;
  language?: Language | null;
  reminderDays?: (1 | 3 | 7) | null;
  notificationsOn?: boolean | null;
};
export type EmailVerification = {
  code: string;
};
export type AccountExport = {
  exportedAt: string;
  profile: Profile;
  records: {
    [key: string]: {
      [key: string]: unknown;
    }[];
  };
};
export type IdentityProvider = "apple" | "google";
export type AccountDeletion = {
  /** A fresh code, with which the server revokes the authorization at Apple. */
  appleAuthorizationCode?: string | null;
};
export type FamilyMemberDetails = {
  uid: string;
  displayName: string;
  joinedAt: string;
};
export type FamilyDetails = {
  id: string;
  ownerUid: string;
  members: FamilyMemberDetails[];
  freeSlotCount: number;
  inviteCode: string | null;
  readOnlyUntil: string | null;
};
export type CreateFamilyRequest = {
  mergePantry: boolean;
};
export type JoinFamilyRequest = {
  /** As typed: case, spaces and dashes are ignored. */
  code: string;
  mergePantry: boolean;
};
export type SubscriptionStatus = {
  tier: Tier;
  ownTier: Tier;
  expiresAt: string | null;
};
export type PurchaseRequest = {
  receipt: string;
};
export type FoodNames = {
  ja: string;
  en: string;
  zh: string;
  fr: string;
  ko: string;
};
export type FoodAliases = {
  ja: string[];
  en: string[];
  zh: string[];
  fr: string[];
  ko: string[];
};
export type Category =
  | "vegetables"
  | "fruit"
  | "meat"
  | "seafood"
  | "dairy"
  | "chilled"
  | "bakery"
  | "grains"
  | "canned"
  | "condiments"
  | "spices"
  | "snacks"
  | "drinks"
  | "frozen";
export type ShelfLifeDays = {
  fridge: number | null;
  freezer: number | null;
  pantry: number | null;
  other: number | null;
};
export type Allergen =
  | "gluten"
  | "crustacean"
  | "egg"
  | "fish"
  | "peanut"
  | "soy"
  | "milk"
  | "tree_nut"
  | "celery"
  | "mustard"
  | "sesame"
  | "sulphite"
  | "lupin"
  | "mollusc"
  | "buckwheat"
  | "beef"
  | "pork"
  | "chicken"
  | "gelatin"
  | "apple"
  | "banana"
  | "kiwi"
  | "orange"
  | "peach"
  | "yam";
export type CatalogFood = {
  id: string;
  names: FoodNames;
  aliases: FoodAliases;
  category: Category;
  picture: string;
  unit: Unit;
  location: Location;
  shelfLifeDays: ShelfLifeDays;
  allergens: Allergen[];
};
export type Catalog = {
  version: string;
  foods: CatalogFood[];
};
export type UploadedMedia = {
  fileRef: string;
};
export type BodyUploadMedia = {
  file: Blob;
};
export type ScanKind = "receipt" | "fridge" | "voice" | "checkup";
export type ScanState = "processing" | "ready" | "failed";
export type DraftItem = {
  name: string;
  foodId: string | null;
  sourceText: string;
  quantity: number;
  unit: Unit;
  confidence: number;
};
export type CheckupValues = {
  systolic: number | null;
  diastolic: number | null;
  fastingGlucose: number | null;
  hba1c: number | null;
  ldl: number | null;
  hdl: number | null;
  triglycerides: number | null;
};
export type CheckupDraft = {
  date: string | null;
  values: CheckupValues;
};
export type ScanJob = {
  id: string;
  kind: ScanKind;
  state: ScanState;
  error: ErrorCode | null;
  createdAt: string;
  draftItems: DraftItem[];
  skippedLines: string[];
  purchaseDate: string | null;
  checkup: CheckupDraft | null;
};
export type ScanJobInput = {
  kind: ScanKind;
  fileRef?: string | null;
  transcript?: string | null;
  /** Defaults to the profile's. */
  language?: Language | null;
};
export type ProductSource = "pantry" | "open_food_facts";
export type Product = {
  barcode: string;
  name: string;
  brand: string | null;
  foodId: string | null;
  quantity: number;
  unit: Unit;
  location: Location | null;
  expiryDate: string | null;
  source: ProductSource;
};
export type BarcodeContents = {
  barcode: string;
  quantity: number | null;
  unit: Unit | null;
  expiryDate: string | null;
};
export type DishType =
  | "soup"
  | "stew"
  | "stir_fry"
  | "pan_fried"
  | "baked"
  | "steamed"
  | "rice"
  | "noodles"
  | "eggs"
  | "salad"
  | "sandwich"
  | "sweet";
export type RecipeUnit = "g" | "ml" | "piece" | "slice" | "tsp" | "tbsp";
export type RecipeIngredient = {
  foodId: string;
  name: string;
  picture: string;
  quantity: number;
  unit: RecipeUnit;
  stockedServings: number;
  isInPantry: boolean;
  isAssumed: boolean;
  isOptional: boolean;
  isExpiring: boolean;
  isAvoided: boolean;
};
export type RecipeNutrition = {
  kcal: number;
  proteinG: number;
  fatG: number;
  carbsG: number;
  saltG: number;
};
export type LimitedNutrient = "salt" | "carbs" | "fat";
export type HealthNote = {
  nutrient: LimitedNutrient;
  grams: number;
  targetGrams: number;
  meetsTarget: boolean;
};
export type Recipe = {
  id: string;
  title: string;
  picture: string;
  dishType: DishType;
  minutes: number;
  servings: number;
  maxServings: number;
  ingredients: RecipeIngredient[];
  mainFoodPictures: string[];
  steps: string[];
  nutrition: RecipeNutrition;
  healthNotes: HealthNote[];
  isGenerated: boolean;
};
export type RecipeCollection = {
  recipes: Recipe[];
  suggestedIds: string[];
  savedIds: string[];
  tonightId: string | null;
};
export type SavedStateInput = {
  isSaved: boolean;
};
export type ProposedDeduction = {
  itemId: string;
  quantity: number | null;
  unit: Unit;
};
export type ProposedPurchase = {
  foodId: string;
  name: string;
  quantity: number | null;
  unit: Unit | null;
};
export type RecipeRunState =
  "processing" | "ready" | "empty_pantry" | "no_match" | "no_new_match";
export type RecipeRun = {
  id: string;
  state: RecipeRunState;
};
export type RecipeRunInput = {
  today: string;
};
export type FoodsToAvoid = {
  allergens: Allergen[];
  isVegetarian: boolean;
  foodIds: string[];
};
export type FoodsToAvoidInput = {
  allergens: Allergen[];
  isVegetarian: boolean;
  foodIds: string[];
};
export type CheckupSource = "photo" | "pdf" | "manual";
export type Checkup = {
  id: string;
  date: string;
  values: CheckupValues;
  source: CheckupSource;
  sourceFileRef: string | null;
  createdAt: string;
};
export type CheckupValuesInput = {
  systolic?: number | null;
  diastolic?: number | null;
  fastingGlucose?: number | null;
  hba1c?: number | null;
  ldl?: number | null;
  hdl?: number | null;
  triglycerides?: number | null;
};
export type CheckupInput = {
  date: string;
  values: CheckupValuesInput;
  scanJobId?: string | null;
};
export const {
  useGetSyncStateMutation,
  useListPantryItemsMutation,
  usePutPantryItemMutation,
  useDeletePantryItemMutation,
  useListListItemsMutation,
  usePutListItemMutation,
  useDeleteListItemMutation,
  useCreateListMutation,
  useJoinListMutation,
  useRenameListMutation,
  useDeleteListMutation,
  useShareListMutation,
  useRegenerateListCodeMutation,
  useSendListInviteMutation,
  useGetListMembersQuery,
  useLazyGetListMembersQuery,
  useRemoveListMemberMutation,
  useSignUpMutation,
  useLogInMutation,
  useSignInWithAppleMutation,
  useSignInWithGoogleMutation,
  useLogOutMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useUpdateProfileMutation,
  useSendVerificationCodeMutation,
  useVerifyEmailMutation,
  useExportAccountQuery,
  useLazyExportAccountQuery,
  useListIdentityProvidersQuery,
  useLazyListIdentityProvidersQuery,
  useDeleteAccountMutation,
  useGetFamilyQuery,
  useLazyGetFamilyQuery,
  useCreateFamilyMutation,
  useEndFamilyMutation,
  useJoinFamilyMutation,
  useRegenerateFamilyCodeMutation,
  useSendFamilyInviteMutation,
  useRemoveFamilyMemberMutation,
  useGetSubscriptionQuery,
  useLazyGetSubscriptionQuery,
  useSubmitPurchaseMutation,
  useGetCatalogMutation,
  useUploadMediaMutation,
  useListScanJobsQuery,
  useLazyListScanJobsQuery,
  useCreateScanJobMutation,
  useGetScanJobQuery,
  useLazyGetScanJobQuery,
  useDismissScanJobMutation,
  useRetryScanJobMutation,
  useGetProductQuery,
  useLazyGetProductQuery,
  useParseBarcodeQuery,
  useLazyParseBarcodeQuery,
  useListRecipesQuery,
  useLazyListRecipesQuery,
  useSetRecipeSavedMutation,
  useListRecipeDeductionsQuery,
  useLazyListRecipeDeductionsQuery,
  useListRecipePurchasesQuery,
  useLazyListRecipePurchasesQuery,
  useStartRecipeRunMutation,
  useGetRecipeRunQuery,
  useLazyGetRecipeRunQuery,
  useGetFoodsToAvoidQuery,
  useLazyGetFoodsToAvoidQuery,
  useSetFoodsToAvoidMutation,
  useListCheckupsQuery,
  useLazyListCheckupsQuery,
  usePutCheckupMutation,
  useDeleteCheckupMutation,
} = injectedRtkApi;
